import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { RootRoutes } from '../../../shared/navigation/types';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useContractText } from '../locales';

/** Leads to the ledger from a record that a task or the history opened. */
export function LedgerLinkRow(params: RootRoutes['Ledger']) {
  const t = useContractText();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Wallet} />}
      title={t('ledger.title')}
      onPress={() => navigation.navigate('Ledger', params, { pop: true })}
    />
  );
}
