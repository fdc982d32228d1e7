export type ContractsRoutes = {
  ChangeOrderDetail: { changeOrderId: string };
  InstalmentDetail: { instalmentId: string };
  InstalmentSchedule: undefined;
};
