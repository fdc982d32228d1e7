import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { useToast } from '../../../shared/ui/useToast';
import type { User } from '../domain/staff';
import { useSettingsText } from '../locales';

const replacementsSchema = z.object({
  ownerId: z.string().nullable(),
  designerId: z.string().nullable(),
  pmId: z.string().nullable(),
});

/** Reassigns the open work of `user`. An active user is deactivated in the same request. */
export function useOffboarding({ id, active, displayName: name }: User) {
  const t = useSettingsText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirm = useConfirmation();
  const showToast = useToast();
  const { form, control, createSubmitHandler } = useSchemaForm(
    replacementsSchema,
    { ownerId: null, designerId: null, pmId: null },
  );
  const hasReplacement = form.formState.isDirty;

  function confirmDeactivation() {
    return confirm({
      title: t('offboarding.confirmTitle', { name }),
      message: t('offboarding.confirmMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
  }

  const submit = createSubmitHandler(async body => {
    if (active && !(await confirmDeactivation())) {
      return;
    }
    const path = active
      ? '/users/{user_id}/deactivate'
      : '/users/{user_id}/reassign';
    await write(['user', 'project'], api =>
      api.POST(path, { params: { path: { user_id: id } }, body }),
    );
    showToast({
      message: active
        ? t('offboarding.deactivated', { name })
        : t('offboarding.reassigned'),
    });
    navigation.goBack();
  });

  return { control, canSubmit: active || hasReplacement, submit };
}
