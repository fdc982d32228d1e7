import { z } from 'zod';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { describeIssue } from '../../../shared/forms/fieldSchemas';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { Button } from '../../../shared/ui/Button';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Sheet } from '../../../shared/ui/Sheet';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { useNotificationText } from '../locales';

const digestSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email(describeIssue('invalid_email'))),
});

/** Turning the digest on asks for the address. */
export function DigestSetting({
  currentEmail,
}: {
  currentEmail: string | null;
}) {
  const t = useNotificationText();
  const write = useApiWrite();
  const showError = useErrorToast();
  const sheet = useDisclosure();
  const { control, createSubmitHandler } = useSchemaForm(digestSchema, {
    email: currentEmail ?? '',
  });

  function saveEmail(email: string | null) {
    return write(['notification'], api =>
      api.PATCH('/notification-settings/digest', { body: { email } }),
    );
  }

  const submit = createSubmitHandler(({ email }) =>
    saveEmail(email).then(sheet.props.onClose),
  );

  return (
    <>
      <SectionLabel title={t('digest.section')} />
      <RowGroup>
        <SwitchRow
          title={t('digest.title')}
          subtitle={currentEmail ?? t('digest.description')}
          value={currentEmail !== null}
          onChange={isEnabled =>
            isEnabled ? sheet.open() : saveEmail(null).catch(showError)
          }
        />
      </RowGroup>
      <Sheet
        {...sheet.props}
        title={t('digest.title')}
        subtitle={t('digest.description')}
        footer={<Button label={t('digest.turnOn')} onPress={submit} />}
      >
        <FormTextField
          control={control}
          name="email"
          label={t('digest.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          autoFocus
        />
      </Sheet>
    </>
  );
}
