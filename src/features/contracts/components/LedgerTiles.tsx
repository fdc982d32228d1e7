import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { ActionTile } from '../../../shared/ui/ActionTile';
import type { Ledger } from '../domain/types';
import { useOpenDocument } from '../hooks/useOpenDocument';
import { useContractText } from '../locales';

export function LedgerTiles({
  ledger: { projectId, contract, allowedActions },
}: {
  ledger: Ledger;
}) {
  const t = useContractText();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const canManageCosts = allowedActions.includes('manage_costs');

  function openStatement() {
    return openDocument(t('ledger.statementTitle'), api =>
      api.POST('/projects/{project_id}/settlement-statement', {
        params: { path: { project_id: projectId } },
      }),
    );
  }

  if (!contract && !canManageCosts) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      {contract && (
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
      )}
      {contract?.state === 'signed' && (
        <ActionTile
          icon={FileText}
          label={t('ledger.statement')}
          onPress={openStatement}
        />
      )}
      {canManageCosts && (
        <ActionTile
          icon={Wallet}
          label={t('cost.listTitle')}
          onPress={() => navigation.navigate('Costs', { projectId })}
        />
      )}
    </View>
  );
}
