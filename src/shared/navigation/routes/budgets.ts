export type BudgetsRoutes = {
  BudgetEditor: { budgetId: string };
};
