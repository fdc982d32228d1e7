import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { InstalmentSummary } from '../domain/types';
import { useContractText } from '../locales';

/** Returns a function that says when an instalment falls due, or when it fell due. */
export function useTriggerText() {
  const t = useContractText();
  const { formatDate } = useCompanyDates();
  return ({ trigger, triggerDate, stageName, dueOn }: InstalmentSummary) => {
    if (trigger === 'date') {
      return t('instalment.dueOn', {
        date: triggerDate && formatDate(triggerDate),
      });
    }
    return dueOn
      ? t(`instalment.fired.${trigger}`, {
          stage: stageName,
          date: formatDate(dueOn),
        })
      : t(`instalment.waiting.${trigger}`, { stage: stageName });
  };
}
