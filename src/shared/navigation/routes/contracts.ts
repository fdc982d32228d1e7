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
};
