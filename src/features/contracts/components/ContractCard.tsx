import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { QueryContent } from '../../../shared/components/QueryContent';
import { formatMoney } from '../../../shared/domain/decimals';
import { isPositive } from '../../../shared/money/amounts';
import type { Ledger } from '../../../shared/money/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Card } from '../../../shared/ui/Card';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { calculateDueAmount } from '../domain/payments';
import { useContractText } from '../locales';
import { BalanceSummary } from './BalanceSummary';

/** The money card of a project's Overview. */
export function ContractCard({ project }: { project: { id: string } }) {
  const query = useQuery(getLedgerQuery(project.id));
  return (
    <QueryContent query={query} skeleton="list">
      {ledger => <LedgerCard ledger={ledger} />}
    </QueryContent>
  );
}

function LedgerCard({ ledger }: { ledger: Ledger }) {
  const t = useContractText();
  const navigation = useNavigation();
  const dueAmount = calculateDueAmount(ledger);
  return (
    <Card
      className="gap-3"
      onPress={() =>
        navigation.navigate('Ledger', { projectId: ledger.projectId })
      }
    >
      <BalanceSummary ledger={ledger} hasChevron />
      {isPositive(dueAmount) && (
        <View className="flex-row">
          <StatusBadge
            tone="warning"
            icon={Clock}
            label={t('summary.dueNow', { amount: formatMoney(dueAmount) })}
          />
        </View>
      )}
    </Card>
  );
}
