import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { ProjectSummary } from '../domain/project';
import { useProjectText } from '../locales';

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
