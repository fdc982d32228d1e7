import { useCommonText } from '../locales';
import { StatusBadge } from '../ui/StatusBadge';
import type { Tone } from '../ui/theme/tones';

export const CUSTOMER_STATUS_TONES = {
  new: 'info',
  contacted: 'warning',
  measured: 'teal',
  quoted: 'violet',
  signed: 'success',
  lost: 'neutral',
} as const satisfies Record<string, Tone>;

export const PROJECT_STAGE_TONES = {
  design: 'violet',
  quoting: 'warning',
  construction: 'info',
  completed: 'success',
  cancelled: 'neutral',
} as const satisfies Record<string, Tone>;

export function CustomerStatusBadge({
  status,
}: {
  status: keyof typeof CUSTOMER_STATUS_TONES;
}) {
  const t = useCommonText();
  return (
    <StatusBadge
      label={t(`customerStatuses.${status}`)}
      tone={CUSTOMER_STATUS_TONES[status]}
    />
  );
}

export function ProjectStageBadge({
  stage,
}: {
  stage: keyof typeof PROJECT_STAGE_TONES;
}) {
  const t = useCommonText();
  return (
    <StatusBadge
      label={t(`projectStages.${stage}`)}
      tone={PROJECT_STAGE_TONES[stage]}
    />
  );
}
