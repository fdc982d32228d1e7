import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../../../shared/components/QueryList';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ScreenProps } from '../../../shared/navigation/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { HistoryItem } from '../components/HistoryItem';
import { useHistoryText } from '../locales';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const t = useHistoryText();
  const query = useInfiniteQuery(
    createPagedQuery('/activity', { query: route.params }),
  );

  return (
    <Screen
      body="list"
      header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}
    >
      <QueryList
        query={query}
        layout="plain"
        empty={
          <EmptyState
            illustration="document"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={(entry, index) => (
          <HistoryItem
            entry={entry}
            previousEntry={query.data?.[index - 1]}
            nextEntry={query.data?.[index + 1]}
          />
        )}
      />
    </Screen>
  );
}
