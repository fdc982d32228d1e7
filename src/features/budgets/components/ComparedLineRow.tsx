import { View } from 'react-native';
import {
  formatMoney,
  formatMoneyChange,
} from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { Tone } from '../../../shared/ui/theme/tones';
import type { BudgetLine } from '../domain/budget';
import type { ComparisonRow } from '../domain/comparisonRows';
import { formatPricing, formatQuantity } from '../domain/lineText';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';
import { NameWithFigure } from './NameWithFigure';

const ROW_TONES: Record<ComparisonRow['type'], Tone> = {
  added: 'success',
  removed: 'destructive',
  changed: 'info',
  repriced: 'warning',
  unlisted: 'neutral',
};

export function ComparedLineRow({ row }: { row: ComparisonRow }) {
  const t = useBudgetText();
  const { formatLocation } = useLineText();
  const { line, difference } = row;

  function listComparedValues(
    comparedLine: BudgetLine,
  ): [label: string, value: string][] {
    return [
      [t('line.qty'), formatQuantity(comparedLine.qty, comparedLine.unit)],
      [t('line.unitPrice'), formatMoney(comparedLine.unitPrice)],
      [t('line.name'), comparedLine.name],
      [t('line.category'), comparedLine.category || t('otherCategory')],
      [t('line.room'), formatLocation(comparedLine)],
      [t('line.note'), comparedLine.note || t('line.none')],
      [
        t('line.ownerSupplied'),
        t(comparedLine.isOwnerSupplied ? 'comparison.yes' : 'comparison.no'),
      ],
    ];
  }

  function listDetails(): string[] {
    if (row.type === 'repriced') {
      return [
        t('comparison.listPrice', {
          pricing: formatPricing(line),
          price: formatMoney(row.listPrice),
        }),
      ];
    }
    if (row.type !== 'changed') {
      return [formatPricing(line)];
    }
    const previousValues = listComparedValues(row.previous).map(
      ([, value]) => value,
    );
    return listComparedValues(line).flatMap(([label, value], index) =>
      value === previousValues[index]
        ? []
        : t('comparison.change', {
            label,
            previous: previousValues[index],
            value,
          }),
    );
  }

  return (
    <View className="gap-1.5 px-4 py-3">
      <NameWithFigure
        name={line.name}
        figure={
          difference ? formatMoneyChange(difference) : formatMoney(line.amount)
        }
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <StatusBadge
          label={t(`comparison.rowTypes.${row.type}`)}
          tone={ROW_TONES[row.type]}
        />
        <Text
          variant="metadata"
          color="muted-foreground"
          numberOfLines={2}
          className="max-w-full"
        >
          {joinDetails(formatLocation(line), line.category)}
        </Text>
      </View>
      {listDetails().map(detail => (
        <Text key={detail} variant="metadata" color="muted-foreground">
          {detail}
        </Text>
      ))}
    </View>
  );
}
