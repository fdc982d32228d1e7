export type HistoryRoutes = {
  /** Without parameters, the whole company's history. */
  History: { customerId: string } | { projectId: string } | undefined;
};
