import Ban from 'lucide-react-native/icons/ban';
import type { Project } from '../../../shared/domain/projects';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Notice } from '../../../shared/ui/Notice';
import { useProjectActions } from '../hooks/useProjectActions';
import { useProjectText } from '../locales';

/** Renders nothing unless the project is cancelled. */
export function CancellationNotice({ project }: { project: Project }) {
  const t = useProjectText();
  const { formatDate } = useCompanyDates();
  const { restoreProject } = useProjectActions(project);
  const { cancelledAt, cancellationReason, allowedActions } = project;
  if (!cancelledAt) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Ban}
      title={t('detail.cancelledOn', { date: formatDate(cancelledAt) })}
      message={cancellationReason}
      action={
        allowedActions.includes('restore')
          ? { label: t('detail.restore'), onPress: restoreProject }
          : undefined
      }
    />
  );
}
