import { isZero } from '../../../shared/money/amounts';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { ContractSummary, InstalmentSummary } from '../domain/types';
import { useContractText } from '../locales';

const CONTRACT_TONES = {
  draft: 'warning',
  signed: 'success',
  voided: 'neutral',
} as const;

export const INSTALMENT_TONES = {
  upcoming: 'neutral',
  needs_stage: 'violet',
  due: 'warning',
  overdue: 'destructive',
  settled: 'success',
  cancelled: 'neutral',
} as const;

export function ContractBadge({ state }: Pick<ContractSummary, 'state'>) {
  const t = useContractText();
  return (
    <StatusBadge
      label={t(`contract.states.${state}`)}
      tone={CONTRACT_TONES[state]}
    />
  );
}

export function InstalmentBadge({
  instalment: { status, amount },
}: {
  instalment: InstalmentSummary;
}) {
  const t = useContractText();
  return isZero(amount) ? (
    <StatusBadge label={t('instalment.nothingToPay')} />
  ) : (
    <StatusBadge
      label={t(`instalment.statuses.${status}`)}
      tone={INSTALMENT_TONES[status]}
    />
  );
}
