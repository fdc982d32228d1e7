export type LedgerSection = 'instalments' | 'payments' | 'changeOrders';

export type ContractsRoutes = {
  Ledger: { projectId: string; section?: LedgerSection };
  ContractForm: { projectId: string; isExisting?: boolean };
  /** `projectId` lets the ledger load together with the contract. */
  ContractDetail: { contractId: string; projectId?: string };
  InstalmentDetail: { instalmentId: string };
  InstalmentSchedule: undefined;
  PaymentForm: { projectId: string };
  PaymentDetail: { paymentId: string };
  /** Edits the draft `sourceId`, or with `isCopy` starts a new draft from it. */
  ChangeOrderForm: { projectId: string; sourceId?: string; isCopy?: boolean };
  ChangeOrderDetail: { changeOrderId: string };
  Costs: { projectId: string };
  CostForm: { projectId: string } | { costId: string };
};
