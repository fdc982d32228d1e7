import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import {
  DEFECT_STATE_TONES,
  getOutcome,
  OUTCOME_TONES,
  type Defect,
  type InspectionOverview,
} from '../domain/inspections';
import { useInspectionText } from '../locales';

export function CriticalBadge() {
  const t = useInspectionText();
  return <StatusBadge icon={ShieldAlert} tone="violet" label={t('critical')} />;
}

export function DefectStateBadge({ state }: Pick<Defect, 'state'>) {
  const t = useInspectionText();
  return (
    <StatusBadge
      tone={DEFECT_STATE_TONES[state]}
      label={t(`defect.states.${state}`)}
    />
  );
}

export function OutcomeBadge({
  inspection,
}: {
  inspection: InspectionOverview;
}) {
  const t = useInspectionText();
  const outcome = getOutcome(inspection);
  return (
    <StatusBadge
      tone={OUTCOME_TONES[outcome]}
      label={
        outcome === 'hasDefects'
          ? t('defectCount', { count: inspection.failureCount })
          : t(`outcomes.${outcome}`)
      }
    />
  );
}
