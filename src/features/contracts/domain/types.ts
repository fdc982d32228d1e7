import type { Schemas } from '../../../shared/infrastructure/api/types';

export type Ledger = Schemas['Ledger'];
export type Contract = Schemas['Contract'];
export type ContractSummary = Schemas['ContractSummary'];
export type ContractLine = Schemas['ContractLine'];
export type Instalment = Schemas['Instalment'];
export type InstalmentSummary = Schemas['InstalmentSummary'];
export type InstalmentSchedule = Schemas['InstalmentSchedule'];
export type Payment = Schemas['Payment'];
export type PaymentSummary = Schemas['PaymentSummary'];
export type ChangeOrder = Schemas['ChangeOrder'];
export type ChangeOrderSummary = Schemas['ChangeOrderSummary'];
export type Cost = Schemas['Cost'];
export type CostSummary = Schemas['CostSummary'];
export type Evidence = Schemas['Evidence'];

/** A change order line. Its amount is derived from `qty` and `unitPrice`. */
export type ChangeLine = Omit<Schemas['ChangeOrderLine'], 'amount'>;

export interface LineEditorProps {
  /** The line to change. Without one, the sheet adds a line. */
  line?: ChangeLine;
  onSave: (line: ChangeLine) => void;
  onRemove: (line: ChangeLine) => void;
  onClose: () => void;
}
