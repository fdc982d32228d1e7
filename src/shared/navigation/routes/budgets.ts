export type BudgetsRoutes = {
  BudgetEditor: { budgetId: string };
  BudgetComparison: { budgetId: string };
  BudgetTakeOff: { budgetId: string };
};
