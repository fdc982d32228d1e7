import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { ProjectSchedule, ProjectSummary } from '../domain/project';
import { useProjectText } from '../locales';

export function ScheduleBadge({
  schedule: { daysLate },
}: {
  schedule: ProjectSchedule;
}) {
  const t = useProjectText();
  return daysLate > 0 ? (
    <StatusBadge
      tone="warning"
      icon={Clock}
      label={t('status.daysLate', { count: daysLate })}
    />
  ) : (
    <StatusBadge tone="success" label={t('status.onSchedule')} />
  );
}

/** Renders nothing while every defect is verified. */
export function DefectCountBadge({ status }: Pick<ProjectSummary, 'status'>) {
  const t = useProjectText();
  const { overdueDefectCount, unresolvedDefectCount } = status;
  if (overdueDefectCount > 0) {
    return (
      <StatusBadge
        tone="destructive"
        icon={TriangleAlert}
        label={t('status.overdueDefects', { count: overdueDefectCount })}
      />
    );
  }
  return (
    unresolvedDefectCount > 0 && (
      <StatusBadge
        tone="warning"
        label={t('status.defects', { count: unresolvedDefectCount })}
      />
    )
  );
}
