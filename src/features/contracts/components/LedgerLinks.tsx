import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import type { Ledger } from '../../../shared/money/types';
import { ActionTile } from '../../../shared/ui/ActionTile';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { useContractText } from '../locales';

/** Links to the contract, the statement and the costs. Before signing there are only costs. */
export function LedgerLinks({
  ledger: { projectId, contract, allowedActions },
}: {
  ledger: Ledger;
}) {
  const t = useContractText();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const canManageCosts = allowedActions.includes('manage_costs');
  const openCosts = () => navigation.navigate('Costs', { projectId });

  function openStatement() {
    return openDocument(t('ledger.statementTitle'), api =>
      api.POST('/projects/{project_id}/settlement-statement', {
        params: { path: { project_id: projectId } },
      }),
    );
  }

  if (contract?.state !== 'signed') {
    return (
      canManageCosts && (
        <RowGroup>
          <ListRow
            leading={<Icon icon={Wallet} color="info" />}
            title={t('ledger.costs')}
            onPress={openCosts}
          />
        </RowGroup>
      )
    );
  }
  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={FilePenLine}
        label={t('contract.title')}
        onPress={() =>
          navigation.navigate('ContractDetail', {
            contractId: contract.id,
            projectId,
          })
        }
      />
      <ActionTile
        icon={FileText}
        label={t('ledger.statement')}
        onPress={openStatement}
      />
      {canManageCosts && (
        <ActionTile
          icon={Wallet}
          label={t('ledger.costs')}
          onPress={openCosts}
        />
      )}
    </View>
  );
}
