import type { ReactNode } from 'react';
import { joinDetails } from '../domain/text';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { PressableArea } from '../ui/PressableArea';
import { Text } from '../ui/Text';
import { TimelineItem } from '../ui/TimelineItem';
import { useActivityText } from './locales';
import {
  useActivityDescription,
  type ActivityEntry,
} from './useActivityDescription';

interface Props {
  entry: ActivityEntry;
  isLast: boolean;
  /** Replaces the date. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ActivityItem({ entry, isLast, trailing, onPress }: Props) {
  const t = useActivityText();
  const { formatRelativeDate } = useCompanyDates();
  const { appearance, title, details } = useActivityDescription(entry);
  const text = entry.followUp?.text ?? entry.note;
  const nextAt = entry.followUp?.nextAt;

  return (
    <PressableArea onPress={onPress}>
      <TimelineItem
        {...appearance}
        title={title}
        subtitle={joinDetails(
          details,
          entry.actor.displayName,
          nextAt && t('nextFollowUp', { date: formatRelativeDate(nextAt) }),
        )}
        trailing={trailing ?? formatRelativeDate(entry.createdAt)}
        isLast={isLast}
      >
        {Boolean(text) && <Text>{text}</Text>}
      </TimelineItem>
    </PressableArea>
  );
}
