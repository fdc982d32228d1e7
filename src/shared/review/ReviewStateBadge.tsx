import { StatusBadge } from '../ui/StatusBadge';
import { useReviewText } from './locales';
import { REVIEW_STATE_TONES, type ReviewState } from './reviewable';

export function ReviewStateBadge({ state }: { state: ReviewState }) {
  const t = useReviewText();
  return (
    <StatusBadge
      label={t(`states.${state}`)}
      tone={REVIEW_STATE_TONES[state]}
    />
  );
}
