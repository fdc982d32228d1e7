import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { countDaysBetween } from '../domain/dates';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { StatusBadge } from '../ui/StatusBadge';
import { useRepairText } from './repairText';

/** The deadline of unfinished work. It is red from the day after `dueDate`. */
export function DueDateBadge({ dueDate }: { dueDate: string }) {
  const t = useRepairText();
  const { today, formatDate } = useCompanyDates();
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount > 0) {
    return (
      <StatusBadge
        icon={CalendarX}
        tone="destructive"
        label={t('overdue', { count: overdueDayCount })}
      />
    );
  }
  return overdueDayCount === 0 ? (
    <StatusBadge icon={Calendar} tone="warning" label={t('dueToday')} />
  ) : (
    <StatusBadge
      icon={Calendar}
      label={t('due', { date: formatDate(dueDate) })}
    />
  );
}
