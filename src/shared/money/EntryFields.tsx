import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { FormPhotoField } from '../media/FormPhotoField';
import { FormDateField } from '../ui/form/FormDateField';
import { FormNumberField } from '../ui/form/FormNumberField';
import { FormSegmentedControl } from '../ui/form/FormSegmentedControl';
import { FormTextField } from '../ui/form/FormTextField';
import type { Option } from '../ui/Option';
import { useMoneyText } from './locales';

interface Props<Values extends FieldValues, Output> {
  /** The form has the fields of `entrySchema`, a `kind` and the date `dateName`. */
  control: Control<Values, unknown, Output>;
  kindOptions: readonly Option<string>[];
  dateName: FieldPath<Values>;
  photoLabel: string;
  /** Further fields, shown under the amount. */
  children: ReactNode;
}

/** The fields of a payment or a cost. */
export function EntryFields<Values extends FieldValues, Output>({
  control,
  kindOptions,
  dateName,
  photoLabel,
  children,
}: Props<Values, Output>) {
  const t = useMoneyText();
  const { today } = useCompanyDates();
  const bindField = (name: 'kind' | 'amount' | 'photos' | 'note') => ({
    control,
    name: name as FieldPath<Values>,
  });
  return (
    <>
      <FormSegmentedControl {...bindField('kind')} options={kindOptions} />
      <FormNumberField
        {...bindField('amount')}
        label={t('fields.amount')}
        unit="¥"
      />
      {children}
      <FormDateField
        control={control}
        name={dateName}
        label={t('fields.date')}
        maxDate={today}
      />
      <FormPhotoField
        {...bindField('photos')}
        label={photoLabel}
        maxCount={1}
      />
      <FormTextField
        {...bindField('note')}
        label={t('fields.optionalNote')}
        multiline
      />
    </>
  );
}
