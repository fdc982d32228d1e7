import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { countOverdueDays, type Stage } from '../domain/stage';
import { useProgressText } from '../locales';

const STATE_TONES = {
  pending: 'neutral',
  active: 'info',
  done: 'success',
} as const;

export function StageStateBadge({ state }: Pick<Stage, 'state'>) {
  const t = useProgressText();
  return <StatusBadge tone={STATE_TONES[state]} label={t(`states.${state}`)} />;
}

export function InspectionBadge({
  inspection,
}: {
  inspection: Schemas['StageInspection'];
}) {
  const t = useProgressText();
  return inspection.hasCriticalFailure ? (
    <StatusBadge tone="destructive" label={t('stage.notPassed')} />
  ) : (
    <StatusBadge
      tone="success"
      label={t('stage.score', { score: inspection.score ?? '—' })}
    />
  );
}

/** Lateness, then unverified defects or else the latest inspection. Renders nothing without any. */
export function StageBadges({ stage }: { stage: Stage }) {
  const t = useProgressText();
  const { today } = useCompanyDates();
  const overdueDays = countOverdueDays(stage, today);
  const defectCount = stage.unresolvedDefects.length;
  if (overdueDays === 0 && defectCount === 0 && !stage.latestInspection) {
    return null;
  }
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {overdueDays > 0 && (
        <StatusBadge
          tone="warning"
          icon={Clock}
          label={t('stage.daysOverdue', { count: overdueDays })}
        />
      )}
      {defectCount > 0 ? (
        <StatusBadge
          tone="warning"
          label={t('stage.defects', { count: defectCount })}
        />
      ) : (
        stage.latestInspection && (
          <InspectionBadge inspection={stage.latestInspection} />
        )
      )}
    </View>
  );
}
