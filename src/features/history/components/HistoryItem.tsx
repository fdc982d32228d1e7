import { View } from 'react-native';
import { ActivityItem } from '../../../shared/activity/ActivityItem';
import type { ActivityEntry } from '../../../shared/activity/useActivityDescription';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { getRecordRoute } from '../../../shared/navigation/getRecordRoute';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import { SectionLabel } from '../../../shared/ui/SectionLabel';

interface Props {
  entry: ActivityEntry;
  previousEntry: ActivityEntry | undefined;
  nextEntry: ActivityEntry | undefined;
}

/** An entry that opens its record. The first entry of each day has the date above it. */
export function HistoryItem({ entry, previousEntry, nextEntry }: Props) {
  const openRoute = useOpenRoute();
  const { getDate, formatRelativeDate, formatTime } = useCompanyDates();
  const { verb, refKind, refId, createdAt } = entry;
  const recordRoute =
    verb === 'deleted' ? undefined : getRecordRoute(refKind, refId);
  const isSameDay = (otherEntry: ActivityEntry | undefined) =>
    otherEntry && getDate(otherEntry.createdAt) === getDate(createdAt);

  return (
    <>
      {!isSameDay(previousEntry) && (
        <View className={previousEntry ? 'pb-3 pt-4' : 'pb-3'}>
          <SectionLabel title={formatRelativeDate(createdAt)} />
        </View>
      )}
      <ActivityItem
        entry={entry}
        isLast={!isSameDay(nextEntry)}
        trailing={formatTime(createdAt)}
        onPress={recordRoute && (() => openRoute(recordRoute))}
      />
    </>
  );
}
