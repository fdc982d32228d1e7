import type { Schemas } from '../infrastructure/api/types';
import { StatusBadge } from '../ui/StatusBadge';
import { useMoneyText } from './locales';

const CHANGE_ORDER_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'info',
  rejected: 'destructive',
  confirmed: 'success',
  voided: 'neutral',
} as const;

export function ChangeOrderBadge({
  status,
}: Pick<Schemas['ChangeOrderSummary'], 'status'>) {
  const t = useMoneyText();
  return (
    <StatusBadge
      label={t(`changeOrderStatuses.${status}`)}
      tone={CHANGE_ORDER_TONES[status]}
    />
  );
}
