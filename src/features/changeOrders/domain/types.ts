import type { Schemas } from '../../../shared/infrastructure/api/types';

export type ContractSummary = Schemas['ContractSummary'];
export type ContractLine = Schemas['ContractLine'];
export type ChangeOrder = Schemas['ChangeOrder'];

/** A change order line. Its amount is derived from `qty` and `unitPrice`. */
export type ChangeLine = Omit<Schemas['ChangeOrderLine'], 'amount'>;

export interface LineEditorProps {
  /** The line to change. Without one, the sheet adds a line. */
  line?: ChangeLine;
  onSave: (line: ChangeLine) => void;
  onRemove: (line: ChangeLine) => void;
  onClose: () => void;
}
