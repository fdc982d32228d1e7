import { View } from 'react-native';
import { formatDecimal, formatRate } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { UnitPrice } from '../../../shared/pickers/prices/UnitPrice';
import type { PriceItem } from '../../../shared/queries/catalog';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { useCatalogText } from '../locales';

interface Props {
  item: PriceItem;
  onPress: () => void;
}

export function PriceItemRow({ item, onPress }: Props) {
  const t = useCatalogText();
  const { wastageRate, coveragePerUnit } = item;
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails(item.category, item.note)}
      trailing={<UnitPrice unitPrice={item.unitPrice} unit={item.unit} />}
      onPress={onPress}
    >
      {(wastageRate !== null || coveragePerUnit !== null) && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {wastageRate !== null && (
            <StatusBadge
              tone="warning"
              label={t('prices.wastageBadge', {
                rate: formatRate(wastageRate),
              })}
            />
          )}
          {coveragePerUnit !== null && (
            <StatusBadge
              tone="teal"
              label={t('prices.coverageBadge', {
                coverage: formatDecimal(coveragePerUnit),
                unit: item.unit,
              })}
            />
          )}
        </View>
      )}
    </ListRow>
  );
}
