import { useWatch } from 'react-hook-form';
import { formatDecimal } from '../../../shared/domain/decimals';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useFormulaText } from '../../../shared/formulas/locales';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import {
  getQuantitySources,
  lineQuantitySchema,
  type EditedLine,
} from '../domain/budgetTemplates';
import { useScopeLabel } from '../hooks/useScopeLabel';
import { useCatalogText } from '../locales';
import { ItemFormSheet } from './ItemFormSheet';

interface Props {
  line: EditedLine;
  onSave: (line: EditedLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function TemplateLineSheet({ line, onSave, ...sheetProps }: Props) {
  const t = useCatalogText();
  const getScopeLabel = useScopeLabel();
  const tFormula = useFormulaText();
  const { form, control } = useSchemaForm(lineQuantitySchema, {
    source: line.source,
    heightM: line.heightM ? formatDecimal(line.heightM) : '',
    qty: formatDecimal(line.qty ?? 1),
  });
  const source = useWatch({ control, name: 'source' });
  return (
    <ItemFormSheet
      {...sheetProps}
      title={line.priceItem.name}
      subtitle={getScopeLabel(line.scope)}
      form={form}
      onSave={quantity => onSave({ ...line, ...quantity })}
    >
      <FormChoiceChips
        control={control}
        name="source"
        label={t('budgets.quantitySource')}
        options={getQuantitySources(line.scope).map(value => ({
          value,
          label: value === 'fixed' ? t('budgets.fixed') : tFormula(value),
        }))}
      />
      {source === 'fixed' && (
        <FormNumberField
          control={control}
          name="qty"
          label={t('budgets.quantity')}
          unit={line.priceItem.unit}
        />
      )}
      {source === 'wall_to_height' && (
        <FormNumberField
          control={control}
          name="heightM"
          label={t('budgets.height')}
          unit="m"
        />
      )}
    </ItemFormSheet>
  );
}
