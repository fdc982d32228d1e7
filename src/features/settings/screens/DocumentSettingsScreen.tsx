import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../../shared/components/FormScreen';
import { PhotoField } from '../../../shared/media/PhotoField';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { documentSettingsSchema } from '../domain/companyForms';
import { LANGUAGE_OPTIONS } from '../domain/languages';
import { useCompanyForm } from '../hooks/useCompanyForm';
import { useSettingsText } from '../locales';

export function DocumentSettingsScreen() {
  const t = useSettingsText();
  const { control, submit } = useCompanyForm(
    documentSettingsSchema,
    company => ({
      logo: company.logo,
      language: company.language,
      quotationTerms: company.quotationTerms,
      warrantyYears: String(company.warrantyYears),
      waterproofingWarrantyYears: String(company.waterproofingWarrantyYears),
    }),
  );
  const logo = useController({ control, name: 'logo' });
  const yearsProps = {
    control,
    isInteger: true,
    unit: t('documents.years'),
    className: 'flex-1',
  };

  return (
    <FormScreen title={t('links.DocumentSettings')} onSave={submit}>
      <SectionLabel title={t('documents.letterhead')} />
      <PhotoField
        label={t('documents.logo')}
        hint={t('documents.logoHint')}
        addLabel={t('documents.addLogo')}
        maxCount={1}
        photos={logo.field.value ? [logo.field.value] : []}
        onChange={photos => logo.field.onChange(photos[0] ?? null)}
        error={logo.fieldState.error?.message}
      />
      <FormChoiceChips
        control={control}
        name="language"
        label={t('documents.language')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTextField
        control={control}
        name="quotationTerms"
        label={t('documents.terms')}
        hint={t('documents.termsHint')}
        multiline
      />
      <SectionLabel title={t('documents.warranty')} />
      <View className="flex-row gap-3">
        <FormNumberField
          {...yearsProps}
          name="warrantyYears"
          label={t('documents.generalYears')}
        />
        <FormNumberField
          {...yearsProps}
          name="waterproofingWarrantyYears"
          label={t('documents.waterproofingYears')}
        />
      </View>
      <Text variant="metadata" color="muted-foreground">
        {t('documents.warrantyHint')}
      </Text>
    </FormScreen>
  );
}
