import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import type { Role } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useCommonText } from '../../../shared/locales';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';
import { ROLES, type User } from '../domain/staff';
import { useSettingsText } from '../locales';
import { useUserUpdate } from './useUserUpdate';

export function useStaffMember(user: User) {
  const t = useSettingsText();
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const showToast = useToast();
  const showError = useErrorToast();
  const [editedRoles, setRoles] = useState<Role[]>();
  const updateUser = useUserUpdate(user, editedRoles === undefined);
  const roles = editedRoles ?? user.roles;
  const isDirty = ROLES.some(
    role => roles.includes(role) !== user.roles.includes(role),
  );
  const { allowLeave } = useDiscardGuard(isDirty && user.active);

  async function saveRoles() {
    try {
      await updateUser({ roles });
      showToast({ message: tCommon('saved'), tone: 'success' });
      allowLeave();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  async function reactivateUser() {
    const params = { path: { user_id: user.id } };
    try {
      await write(['user'], api =>
        api.POST('/users/{user_id}/reactivate', { params }),
      );
      showToast({
        message: t('staff.reactivated', { name: user.displayName }),
      });
    } catch (error) {
      showError(error);
    }
  }

  return {
    roles,
    setRoles,
    rolesError: roles.length === 0 ? t('staff.roleRequired') : undefined,
    canSave: isDirty && roles.length > 0,
    saveRoles,
    reactivateUser,
  };
}
