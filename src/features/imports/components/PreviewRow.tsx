import Big from 'big.js';
import { View } from 'react-native';
import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { UnitPrice } from '../../../shared/pickers/prices/UnitPrice';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { useImportText } from '../locales';

export function PreviewRow({ row }: { row: Schemas['ImportRow'] }) {
  const t = useImportText();
  const { unit, qty, unitPrice, previousUnitPrice } = row;

  function renderPrice(price: string) {
    if (qty === null) {
      return <UnitPrice unitPrice={price} unit={unit ?? ''} />;
    }
    return (
      <>
        <Text weight="semibold" isTabular>
          {formatMoney(new Big(qty).times(price))}
        </Text>
        <Text
          variant="metadata"
          color="muted-foreground"
          className="text-right"
        >{`${formatDecimal(qty)} ${unit} × ${formatMoney(price)}`}</Text>
      </>
    );
  }

  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(...row.details)}
      trailing={unitPrice && renderPrice(unitPrice)}
    >
      {previousUnitPrice && (
        <View className="flex-row pt-1">
          <StatusBadge
            tone="info"
            label={t('preview.previousPrice', {
              price: formatMoney(previousUnitPrice),
            })}
          />
        </View>
      )}
    </ListRow>
  );
}
