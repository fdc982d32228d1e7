import { formatDecimal, formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import type { ChangeLine, ContractLine } from './types';

/** `Kitchen · −2.5 m² × ¥120.00` */
export function describeLine({
  groupName,
  qty,
  unit,
  unitPrice,
}: ChangeLine | ContractLine): string {
  const qtyText = formatDecimal(qty).replace('-', '−');
  return joinDetails(
    groupName,
    `${qtyText} ${unit} × ${formatMoney(unitPrice)}`,
  );
}
