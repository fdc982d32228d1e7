import { createQuery } from '../../../shared/infrastructure/query/queryKeys';

export function getComparisonQuery(budgetId: string) {
  return createQuery('/budgets/{budget_id}/comparison', {
    path: { budget_id: budgetId },
  });
}

export function getTakeOffQuery(budgetId: string) {
  return createQuery('/budgets/{budget_id}/take-off', {
    path: { budget_id: budgetId },
  });
}
