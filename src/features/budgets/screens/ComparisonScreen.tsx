import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getBudgetQuery } from '../../../shared/queries/budgets';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { ComparedLineRow } from '../components/ComparedLineRow';
import { VersionFigures } from '../components/VersionFigures';
import {
  createChangeRows,
  createPriceRows,
  type Comparison,
  type ComparisonView,
} from '../domain/comparisonRows';
import { getComparisonQuery } from '../domain/queries';
import { useBudgetSubtitle } from '../hooks/useBudgetSubtitle';
import { useBudgetText } from '../locales';

export function ComparisonScreen({ route }: ScreenProps<'BudgetComparison'>) {
  const t = useBudgetText();
  const { budgetId } = route.params;
  const query = useQuery(getComparisonQuery(budgetId));
  const budget = useQuery(getBudgetQuery(budgetId)).data;
  const subtitle = useBudgetSubtitle(budgetId);
  const [chosenView, setChosenView] = useState<ComparisonView>('changes');

  function renderComparison(comparison: Comparison) {
    const previous = comparison.previousVersion;
    const view = previous ? chosenView : 'prices';
    const rows = {
      changes: createChangeRows(comparison),
      prices: createPriceRows(comparison),
    };
    const options = (['changes', 'prices'] as const).map(value => ({
      value,
      label: t(`comparison.views.${value}`),
      count: rows[value].length,
    }));
    return (
      <Screen
        body="list"
        header={
          <StackHeader title={t('comparison.title')} subtitle={subtitle} />
        }
      >
        <PagedList
          items={rows[view]}
          getKey={row => row.line.id}
          renderItem={row => <ComparedLineRow row={row} />}
          header={
            previous ? (
              <>
                {budget && (
                  <VersionFigures budget={budget} previous={previous} />
                )}
                <FilterChips
                  options={options}
                  value={view}
                  onChange={setChosenView}
                />
              </>
            ) : (
              rows.prices.length > 0 && (
                <SectionLabel title={t('comparison.views.prices')} />
              )
            )
          }
          empty={
            <EmptyState
              illustration="done"
              title={t(
                view === 'changes'
                  ? 'comparison.noChanges'
                  : 'comparison.noPriceDifferences',
              )}
            />
          }
          onRefresh={query.refetch}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title={t('comparison.title')}>
      {renderComparison}
    </QueryScreen>
  );
}
