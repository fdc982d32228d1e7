import { View } from 'react-native';
import { formatMoney } from '../../domain/decimals';
import type { PriceItem } from '../../queries/catalog';
import { Text } from '../../ui/Text';
import { usePricePickerText } from './locales';

/** The trailing part of a price item's row. */
export function UnitPrice({
  unitPrice,
  unit,
}: Pick<PriceItem, 'unitPrice' | 'unit'>) {
  const t = usePricePickerText();
  return (
    <View className="items-end">
      <Text weight="semibold" isTabular>
        {formatMoney(unitPrice)}
      </Text>
      <Text variant="metadata" color="muted-foreground" numberOfLines={1}>
        {t('perUnit', { unit })}
      </Text>
    </View>
  );
}
