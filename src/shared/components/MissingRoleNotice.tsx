import { useNavigation } from '@react-navigation/native';
import type { Role } from '../infrastructure/api/types';
import { useIsAllowed } from '../infrastructure/session/useSession';
import { useCommonText } from '../locales';
import { Notice } from '../ui/Notice';

/** Says that nobody holds `role`, and links an admin to Staff. */
export function MissingRoleNotice({ role }: { role: Role }) {
  const t = useCommonText();
  const navigation = useNavigation();
  const canManageStaff = useIsAllowed('manage_staff');
  const action = {
    label: t('missingRole.action'),
    onPress: () => navigation.navigate('Staff'),
  };
  return (
    <Notice
      tone="warning"
      message={t(canManageStaff ? 'missingRole.admin' : 'missingRole.member', {
        role: t(`roles.${role}`),
      })}
      action={canManageStaff ? action : undefined}
    />
  );
}
