import { formatDecimal, formatRate } from '../../../shared/domain/decimals';
import type { BudgetLine } from '../domain/budget';
import { FORMULA_UNITS, formatQuantity } from '../domain/lineText';
import { useBudgetText } from '../locales';

export function useLineText() {
  const t = useBudgetText();

  /** `floor`, or `wall to 1.2 m` */
  function formatFormula({
    kind,
    heightM,
  }: NonNullable<BudgetLine['formula']>): string {
    return kind === 'wall_to_height' && heightM
      ? t('line.wallToHeight', { height: formatDecimal(heightM) })
      : t(`formulaLabels.${kind}`);
  }

  /** `14.00 m² + 5% wastage`, or null if the quantity is the formula's plain result. */
  function formatWorking({
    formula,
    baseQty,
    wastageRate,
    coveragePerUnit,
    unit,
  }: BudgetLine): string | null {
    if (!formula || !baseQty || !(wastageRate || coveragePerUnit)) {
      return null;
    }
    const base = formatQuantity(baseQty, FORMULA_UNITS[formula.kind]);
    const gross = wastageRate
      ? t('line.withWastage', { base, rate: formatRate(wastageRate) })
      : base;
    return coveragePerUnit
      ? t('line.withCoverage', {
          gross: wastageRate ? `(${gross})` : gross,
          coverage: formatDecimal(coveragePerUnit),
          unit,
        })
      : gross;
  }

  function formatLocation(line: Pick<BudgetLine, 'groupName'>): string {
    return line.groupName || t('wholeHome');
  }

  return { formatFormula, formatWorking, formatLocation };
}
