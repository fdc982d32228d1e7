import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import type { ChangeLine, ContractLine } from './types';

/** `−2.5 m² × ¥120.00` */
export function formatPricedQuantity({
  qty,
  unit,
  unitPrice,
}: ChangeLine | ContractLine): string {
  return `${formatDecimal(qty).replace('-', '−')} ${unit} × ${formatMoney(
    unitPrice,
  )}`;
}
