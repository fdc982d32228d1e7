import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Signature from 'lucide-react-native/icons/signature';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { Ledger } from '../../../shared/money/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getLedgerQuery } from '../../../shared/queries/contracts';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionTabs } from '../../../shared/ui/SectionTabs';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { BalanceSummary } from '../components/BalanceSummary';
import { ChangeOrdersSection } from '../components/ChangeOrdersSection';
import { InstalmentsSection } from '../components/InstalmentsSection';
import { LedgerFooter } from '../components/LedgerFooter';
import { LedgerLinks } from '../components/LedgerLinks';
import { PaymentsSection } from '../components/PaymentsSection';
import { useContractText } from '../locales';

const SECTIONS = ['instalments', 'payments', 'changeOrders'] as const;
const SECTION_COMPONENTS = {
  instalments: InstalmentsSection,
  payments: PaymentsSection,
  changeOrders: ChangeOrdersSection,
};

export function LedgerScreen({ route, navigation }: ScreenProps<'Ledger'>) {
  const t = useContractText();
  const { projectId, section = 'instalments' } = route.params;
  const query = useQuery(getLedgerQuery(projectId));
  const Section = SECTION_COMPONENTS[section];

  return (
    <QueryScreen query={query} title={t('ledger.title')}>
      {ledger => (
        <Screen
          header={
            <StackHeader
              title={t('ledger.title')}
              subtitle={ledger.projectName}
            />
          }
          footer={<LedgerFooter ledger={ledger} section={section} />}
          onRefresh={query.refetch}
        >
          <LedgerNotice ledger={ledger} />
          <Card>
            <BalanceSummary ledger={ledger} />
          </Card>
          <LedgerLinks ledger={ledger} />
          <View className="-mx-5 -mb-1">
            <SectionTabs
              options={SECTIONS.map(value => ({
                value,
                label: t(`ledger.sections.${value}`),
              }))}
              value={section}
              onChange={value => navigation.setParams({ section: value })}
            />
          </View>
          <Section ledger={ledger} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function LedgerNotice({ ledger }: { ledger: Ledger }) {
  const t = useContractText();
  const navigation = useNavigation();
  const { projectId, projectStage, contract } = ledger;
  if (projectStage === 'cancelled') {
    return <Notice tone="neutral" message={t('ledger.cancelled')} />;
  }
  return (
    contract?.state === 'draft' && (
      <Notice
        tone="warning"
        icon={Signature}
        message={t('ledger.unsigned')}
        action={{
          label: t('ledger.openContract'),
          onPress: () =>
            navigation.navigate('ContractDetail', {
              contractId: contract.id,
              projectId,
            }),
        }}
      />
    )
  );
}
