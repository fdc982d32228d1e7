import Phone from 'lucide-react-native/icons/phone';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { countDaysBetween } from '../../../shared/domain/dates';
import { formatMoney } from '../../../shared/domain/decimals';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { useCommonText } from '../../../shared/locales';
import { getRecordRoute } from '../../../shared/navigation/getRecordRoute';
import { useOpenRoute } from '../../../shared/navigation/useOpenRoute';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { Task } from '../domain/tasks';
import { useWorkbenchText } from '../locales';

export function TaskRow({ task }: { task: Task }) {
  const t = useWorkbenchText();
  const tCommon = useCommonText();
  const isNarrow = useIsNarrow();
  const openRoute = useOpenRoute();
  const { today, formatDate, formatRelativeDate, formatTime } =
    useCompanyDates();
  const { dueOn, at } = task;
  const overdueDayCount = dueOn ? countDaysBetween(dueOn, today) : 0;
  const laterDate = overdueDayCount < 0 && dueOn;
  const { icon, tone } =
    task.kind === 'follow_up'
      ? { icon: Phone, tone: 'info' as const }
      : RECORD_APPEARANCE[task.refKind];

  function renderTrailing() {
    if (overdueDayCount > 0) {
      return (
        <StatusBadge
          tone="destructive"
          label={tCommon('dayCount', { count: overdueDayCount })}
        />
      );
    }
    if (!at) {
      return undefined;
    }
    return (
      <>
        <Text weight="semibold" isTabular>
          {formatTime(at)}
        </Text>
        {laterDate && (
          <Text variant="metadata" color="muted-foreground">
            {formatRelativeDate(laterDate)}
          </Text>
        )}
      </>
    );
  }

  return (
    <ListRow
      title={t(`tasks.${task.kind}`, { subject: task.subject })}
      subtitle={task.context ?? undefined}
      leading={
        isNarrow ? undefined : (
          <IconTile
            icon={icon}
            tone={overdueDayCount > 0 ? 'destructive' : tone}
          />
        )
      }
      trailing={renderTrailing()}
      onPress={() => openRoute(getRecordRoute(task.refKind, task.refId))}
    >
      {task.amount !== null && (
        <Text variant="metadata" weight="semibold" isTabular>
          {formatMoney(task.amount)}
        </Text>
      )}
      {laterDate && !at && (
        <Text variant="metadata" weight="medium">
          {t('dueOn', { date: formatDate(laterDate) })}
        </Text>
      )}
    </ListRow>
  );
}
