export type ImportsRoutes = {
  Import:
    | { target: 'prices' | 'customers' }
    | { target: 'budget'; budgetId: string };
  CompanyExport: undefined;
};
