import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryList } from '../../../shared/components/QueryList';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { SectionTabs } from '../../../shared/ui/SectionTabs';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { CategoryCosts } from '../components/CategoryCosts';
import { CostRow } from '../components/CostRow';
import { MarginCard } from '../components/MarginCard';
import { getCostsQuery, getCostSummaryQuery } from '../domain/queries';
import { useCostText } from '../locales';

const SECTIONS = ['entries', 'categories'] as const;

export function CostsScreen({ route, navigation }: ScreenProps<'Costs'>) {
  const t = useCostText();
  const { projectId } = route.params;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('entries');
  const summaryQuery = useQuery(getCostSummaryQuery(projectId));
  const costsQuery = useInfiniteQuery(getCostsQuery(projectId));
  const refetchCosts = () =>
    Promise.all([summaryQuery.refetch(), costsQuery.refetch()]);

  return (
    <QueryScreen query={summaryQuery} title={t('listTitle')}>
      {summary => (
        <Screen
          body={section === 'entries' ? 'list' : 'scroll'}
          onRefresh={refetchCosts}
          header={
            <>
              <StackHeader
                title={t('listTitle')}
                subtitle={summary.projectName}
              />
              <SectionTabs
                options={SECTIONS.map(value => ({
                  value,
                  label: t(`sections.${value}`),
                }))}
                value={section}
                onChange={setSection}
              />
            </>
          }
          footer={
            <FooterBar>
              <Button
                icon={Plus}
                label={t('record')}
                onPress={() => navigation.navigate('CostForm', { projectId })}
              />
            </FooterBar>
          }
        >
          {section === 'entries' ? (
            <QueryList
              query={costsQuery}
              onRefresh={refetchCosts}
              header={<MarginCard summary={summary} />}
              renderItem={cost => <CostRow cost={cost} />}
              empty={
                <EmptyState
                  isCompact
                  illustration="money"
                  title={t('empty.title')}
                  message={t('empty.message')}
                />
              }
            />
          ) : (
            <>
              <MarginCard summary={summary} />
              <CategoryCosts categories={summary.categories} />
            </>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
