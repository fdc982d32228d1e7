import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import { Text } from '../../../shared/ui/Text';
import type { BudgetLine, Property } from '../domain/budget';
import { recalculateLine } from '../domain/calculation';
import { getQuantityChanges, pricingSchema } from '../domain/lineForm';
import { formatPricing } from '../domain/lineText';
import type { LineFormControl } from '../hooks/useLineForm';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';

interface Props {
  control: LineFormControl;
  line: BudgetLine;
  property: Property;
}

/** The calculation and amount of what is typed so far. */
export function LinePreview({ control, line, property }: Props) {
  const t = useBudgetText();
  const { formatCalculation } = useLineText();
  const values = useWatch({ control });
  const pricing = pricingSchema.safeParse(values).data;
  const preview =
    pricing &&
    recalculateLine(
      {
        ...line,
        ...getQuantityChanges(pricing),
        unitPrice: pricing.unitPrice,
        unit: values.unit ?? '',
      },
      property,
    );
  const calculation = preview && formatCalculation(preview);
  return (
    <View
      aria-live="polite"
      className="mb-1 gap-1 rounded-control bg-info-surface px-3 py-2.5"
    >
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="control" color="info" className="max-w-full">
          {preview ? formatPricing(preview) : t('line.incomplete')}
        </Text>
        <Text variant="heading" color="info" isTabular>
          {preview ? formatMoney(preview.amount) : ''}
        </Text>
      </View>
      {calculation ? (
        <Text variant="metadata" color="info">
          {calculation}
        </Text>
      ) : null}
    </View>
  );
}
