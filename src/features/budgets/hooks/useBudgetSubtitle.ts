import { useQuery } from '@tanstack/react-query';
import { joinDetails } from '../../../shared/domain/text';
import { getBudgetQuery } from '../../../shared/queries/budgets';
import { useBudgetText } from '../locales';

/** Names the project and version in the header of a screen about a budget. */
export function useBudgetSubtitle(budgetId: string): string | undefined {
  const t = useBudgetText();
  const budget = useQuery(getBudgetQuery(budgetId)).data;
  return (
    budget &&
    joinDetails(
      budget.projectName,
      t('editor.title', { version: budget.version }),
    )
  );
}
