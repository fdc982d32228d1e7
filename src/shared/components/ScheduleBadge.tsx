import Clock from 'lucide-react-native/icons/clock';
import { areAllStagesDone, type ProjectSchedule } from '../domain/projects';
import { createTranslationHook } from '../infrastructure/i18n/i18n';
import { StatusBadge } from '../ui/StatusBadge';

const en = {
  onSchedule: 'On schedule',
  finishedOnTime: 'Finished on time',
  daysLate_one: '{{count}} day late',
  daysLate_other: '{{count}} days late',
};

const zh = {
  onSchedule: '进度正常',
  finishedOnTime: '按期完工',
  daysLate_other: '延误 {{count}} 天',
};

declare global {
  interface TranslationResources {
    scheduleBadge: typeof en;
  }
}

const useScheduleText = createTranslationHook('scheduleBadge', { en, zh });

export function ScheduleBadge({ schedule }: { schedule: ProjectSchedule }) {
  const t = useScheduleText();
  const { daysLate } = schedule;
  return daysLate > 0 ? (
    <StatusBadge
      tone="warning"
      icon={Clock}
      label={t('daysLate', { count: daysLate })}
    />
  ) : (
    <StatusBadge
      tone="success"
      label={t(areAllStagesDone(schedule) ? 'finishedOnTime' : 'onSchedule')}
    />
  );
}
