export type CatalogRoutes = {
  PriceList: undefined;
  StageTemplates: undefined;
  ChecklistTemplates: undefined;
  BudgetTemplates: undefined;
};
