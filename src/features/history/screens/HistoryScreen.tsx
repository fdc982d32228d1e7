import { useInfiniteQuery } from '@tanstack/react-query';
import { ActivityItem } from '../../../shared/activity/ActivityItem';
import { QueryList } from '../../../shared/components/QueryList';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import { getRecordRoute } from '../../../shared/navigation/getRecordRoute';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { useHistoryText } from '../locales';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const t = useHistoryText();
  const openRoute = useOpenRoute();
  const { formatDateTime } = useCompanyDates();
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
        renderItem={(entry, index) => {
          const recordRoute =
            entry.verb === 'deleted'
              ? undefined
              : getRecordRoute(entry.refKind, entry.refId);
          return (
            <ActivityItem
              entry={entry}
              isLast={index + 1 === query.data?.length}
              trailing={formatDateTime(entry.createdAt)}
              onPress={recordRoute && (() => openRoute(recordRoute))}
            />
          );
        }}
      />
    </Screen>
  );
}
