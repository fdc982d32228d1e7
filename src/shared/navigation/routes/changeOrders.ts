export type ChangeOrdersRoutes = {
  /** Edits the draft `sourceId`, or with `isCopy` starts a new draft from it. */
  ChangeOrderForm: { projectId: string; sourceId?: string; isCopy?: boolean };
  ChangeOrderDetail: { changeOrderId: string };
};
