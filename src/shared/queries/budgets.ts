import { createQuery } from '../infrastructure/query/queryKeys';

/** A project's versions without their lines, newest first. */
export function getBudgetsQuery(projectId: string) {
  return createQuery('/budgets', { query: { projectId, limit: 100 } });
}

export function getBudgetQuery(budgetId: string) {
  return createQuery('/budgets/{budget_id}', { path: { budget_id: budgetId } });
}
