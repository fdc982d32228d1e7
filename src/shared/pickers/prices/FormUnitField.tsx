import type { FieldValues } from 'react-hook-form';
import type { ControlProps } from '../../ui/form/useFieldBinding';
import { FormSuggestionField } from './FormSuggestionField';
import { usePricePickerText } from './locales';

export const MAX_UNIT_LENGTH = 20;

/** Offers the five usual units, and accepts any other. */
export function FormUnitField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output>,
) {
  const t = usePricePickerText();
  const units = ['m²', 'm', t('units.piece'), t('units.set'), t('units.item')];
  return (
    <FormSuggestionField {...props} label={t('unit')} suggestions={units} />
  );
}
