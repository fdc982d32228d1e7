import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { useMemo } from 'react';
import { FormScreen } from '../../../shared/components/FormScreen';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Text } from '../../../shared/ui/Text';
import { CompanyCard } from '../components/CompanyCard';
import { profileSchema } from '../domain/companyForms';
import { useCompanyDeletion } from '../hooks/useCompanyDeletion';
import { useCompanyForm } from '../hooks/useCompanyForm';
import { useSettingsText } from '../locales';

export function CompanyProfileScreen() {
  const t = useSettingsText();
  const { isDeletable, deleteCompany } = useCompanyDeletion();
  const { control, submit } = useCompanyForm(
    profileSchema,
    ({ name, timeZone }) => ({ name, timeZone }),
  );
  const timeZoneOptions = useMemo(
    () =>
      Object.entries(t('timeZones', { returnObjects: true })).map(
        ([value, city]) => ({
          value,
          label: `${city} (UTC${formatInTimeZone(new Date(), value, 'xxx')})`,
        }),
      ),
    [t],
  );

  return (
    <FormScreen title={t('links.CompanyProfile')} onSave={submit}>
      <CompanyCard />
      <FormTextField
        control={control}
        name="name"
        label={t('company.name')}
        hint={t('company.nameHint')}
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={timeZoneOptions}
      />
      {isDeletable && (
        <Card className="mt-4 gap-3">
          <Text color="muted-foreground">{t('company.deleteHint')}</Text>
          <Button
            variant="destructive"
            label={t('company.delete')}
            onPress={deleteCompany}
          />
        </Card>
      )}
    </FormScreen>
  );
}
