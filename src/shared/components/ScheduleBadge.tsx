import Clock from 'lucide-react-native/icons/clock';
import type { ProjectSchedule } from '../domain/projects';
import { createTranslationHook } from '../infrastructure/i18n/i18n';
import { StatusBadge } from '../ui/StatusBadge';

const en = {
  onSchedule: 'On schedule',
  daysLate_one: '{{count}} day late',
  daysLate_other: '{{count}} days late',
};

const zh = { onSchedule: '进度正常', daysLate_other: '延误 {{count}} 天' };

declare global {
  interface TranslationResources {
    scheduleBadge: typeof en;
  }
}

const useScheduleText = createTranslationHook('scheduleBadge', { en, zh });

export function ScheduleBadge({
  schedule: { daysLate },
}: {
  schedule: ProjectSchedule;
}) {
  const t = useScheduleText();
  return daysLate > 0 ? (
    <StatusBadge
      tone="warning"
      icon={Clock}
      label={t('daysLate', { count: daysLate })}
    />
  ) : (
    <StatusBadge tone="success" label={t('onSchedule')} />
  );
}
