import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '../../../shared/forms/fieldSchemas';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import type { Role } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { createCodeSchema } from '../domain/codes';
import { useAuthText } from '../locales';

export function useOnboardingForm() {
  const t = useAuthText();
  const write = useApiWrite();
  const fields = z.object({
    displayName: nameSchema,
    code: z.string(),
    name: z.string(),
    roles: z.custom<Role[]>(),
  });
  const schema = z.discriminatedUnion('mode', [
    fields.extend({
      mode: z.literal('join'),
      code: createCodeSchema(t('onboarding.inviteInvalid')),
    }),
    fields.extend({ mode: z.literal('create'), name: nameSchema }),
  ]);
  const { form, control, createSubmitHandler } = useSchemaForm(
    schema,
    { mode: 'join', displayName: '', code: '', name: '', roles: [] },
    { invalid_code: 'code' },
  );

  // Refetching /me replaces this screen with the tabs.
  const submit = createSubmitHandler(
    ({ mode, displayName, code, name, roles }) =>
      write(['user', 'company'], api =>
        mode === 'join'
          ? api.POST('/invites/redeem', { body: { code, displayName } })
          : api.POST('/companies', { body: { name, displayName, roles } }),
      ),
  );

  return {
    control,
    submit,
    mode: useWatch({ control, name: 'mode' }),
    setMode: (mode: 'join' | 'create') => form.setValue('mode', mode),
  };
}
