import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../../../shared/components/QueryList';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import { getRecordRoute } from '../../../shared/navigation/getRecordRoute';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { useReportText } from '../locales';

export function ReportRecordsScreen({ route }: ScreenProps<'ReportRecords'>) {
  const t = useReportText();
  const openRoute = useOpenRoute();
  const { formatDate, formatDateRange } = useCompanyDates();
  const isNarrow = useIsNarrow();
  const { filter, subject } = route.params;
  const { metric, startDate, endDate } = filter;
  const query = useInfiniteQuery(
    createPagedQuery('/reports/records', { query: filter }),
  );
  const periodText =
    metric === 'overdue' ? t('asOfToday') : formatDateRange(startDate, endDate);

  function renderValue(value: string) {
    if (metric === 'stages') {
      const count = Number(value);
      return (
        <StatusBadge
          tone={count ? 'warning' : 'success'}
          label={count ? t('daysLate', { count }) : t('onTime')}
        />
      );
    }
    return (
      <Text weight="semibold" isTabular>
        {metric === 'inspections' ? value : formatMoney(value)}
      </Text>
    );
  }

  return (
    <Screen
      body="list"
      header={
        <StackHeader
          title={t(`metrics.${metric}`)}
          subtitle={joinDetails(subject, periodText)}
        />
      }
    >
      <QueryList
        query={query}
        layout="grouped"
        empty={
          <EmptyState
            illustration="search"
            title={t('nothingInPeriod')}
            message={t('chooseAnotherPeriod')}
          />
        }
        renderItem={({ id, refKind, title, subtitle, date, value }) => (
          <ListRow
            title={title}
            subtitle={joinDetails(formatDate(date), subtitle)}
            leading={!isNarrow && <IconTile {...RECORD_APPEARANCE[refKind]} />}
            trailing={value === null ? undefined : renderValue(value)}
            onPress={() => openRoute(getRecordRoute(refKind, id))}
          />
        )}
      />
    </Screen>
  );
}
