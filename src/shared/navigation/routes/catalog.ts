/** Without parameters, a form creates a new record. */
export type CatalogRoutes = {
  PriceList: undefined;
  PriceItemForm: { priceItemId: string } | undefined;
  StageTemplates: undefined;
  StageTemplateForm: { templateId: string } | undefined;
  ChecklistTemplates: undefined;
  ChecklistTemplateForm: { templateId: string } | undefined;
  BudgetTemplates: undefined;
  BudgetTemplateForm: { templateId: string } | undefined;
};
