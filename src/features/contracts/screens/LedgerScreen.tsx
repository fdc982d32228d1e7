import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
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
          {ledger.projectStage === 'cancelled' && (
            <Notice tone="neutral" message={t('ledger.cancelled')} />
          )}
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
