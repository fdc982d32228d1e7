import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatMoneyChange } from '../../../shared/domain/decimals';
import { AmountText } from '../../../shared/money/AmountText';
import { ChangeOrderBadge } from '../../../shared/money/ChangeOrderBadge';
import type { Ledger } from '../../../shared/money/types';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Text } from '../../../shared/ui/Text';
import type { ChangeOrderSummary } from '../domain/types';
import { useContractText } from '../locales';

export function ChangeOrdersSection({
  ledger: { changeOrders, contract },
}: {
  ledger: Ledger;
}) {
  const t = useContractText();
  if (changeOrders.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="clipboard"
        title={t('ledger.noChangeOrders.title')}
        message={t(
          contract?.state === 'signed'
            ? 'ledger.noChangeOrders.signed'
            : 'ledger.noChangeOrders.unsigned',
        )}
      />
    );
  }
  return [...changeOrders]
    .reverse()
    .map(changeOrder => (
      <ChangeOrderCard key={changeOrder.id} changeOrder={changeOrder} />
    ));
}

function ChangeOrderCard({ changeOrder }: { changeOrder: ChangeOrderSummary }) {
  const t = useContractText();
  const navigation = useNavigation();
  const { id, version, status, reason, amount, addedDays } = changeOrder;
  return (
    <Card
      className="gap-1.5"
      onPress={() =>
        navigation.navigate('ChangeOrderDetail', { changeOrderId: id })
      }
    >
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {t('changeOrder.numbered', { number: version })}
        </Text>
        <ChangeOrderBadge status={status} />
      </View>
      <Text color="muted-foreground" numberOfLines={2}>
        {reason}
      </Text>
      <View className="flex-row items-center justify-between gap-3">
        <AmountText isVoided={status === 'voided' || status === 'rejected'}>
          {formatMoneyChange(amount)}
        </AmountText>
        {addedDays > 0 && (
          <Text variant="metadata" color="muted-foreground">
            {t('changeOrder.addedDayCount', { count: addedDays })}
          </Text>
        )}
      </View>
    </Card>
  );
}
