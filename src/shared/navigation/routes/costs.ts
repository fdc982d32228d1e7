export type CostsRoutes = {
  Costs: { projectId: string };
  CostForm: { projectId: string } | { costId: string };
};
