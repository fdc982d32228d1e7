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

/** Links to the contract, the statement and the costs, where they exist and the user may see them. */
export function LedgerLinks({
  ledger: { projectId, contract, allowedActions },
}: {
  ledger: Ledger;
}) {
  const t = useContractText();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();

  function openStatement() {
    return openDocument(t('ledger.statementTitle'), api =>
      api.POST('/projects/{project_id}/settlement-statement', {
        params: { path: { project_id: projectId } },
      }),
    );
  }

  const links = [
    contract && {
      icon: FilePenLine,
      label: t('contract.title'),
      onPress: () =>
        navigation.navigate('ContractDetail', {
          contractId: contract.id,
          projectId,
        }),
    },
    contract?.state === 'signed' && {
      icon: FileText,
      label: t('ledger.statement'),
      onPress: openStatement,
    },
    allowedActions.includes('manage_costs') && {
      icon: Wallet,
      label: t('ledger.costs'),
      onPress: () => navigation.navigate('Costs', { projectId }),
    },
  ].flatMap(link => link || []);

  if (links.length === 1) {
    const [{ icon, label, onPress }] = links;
    return (
      <RowGroup>
        <ListRow
          leading={<Icon icon={icon} color="info" />}
          title={label}
          onPress={onPress}
        />
      </RowGroup>
    );
  }
  return (
    links.length > 0 && (
      <View className="flex-row gap-2">
        {links.map(link => (
          <ActionTile key={link.label} {...link} />
        ))}
      </View>
    )
  );
}
