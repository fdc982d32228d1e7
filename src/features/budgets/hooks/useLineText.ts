import { formatDecimal, formatRate } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useFormulaText } from '../../../shared/formulas/locales';
import type { BudgetLine } from '../domain/budget';
import { FORMULA_UNITS, formatQuantity } from '../domain/lineText';
import { useBudgetText } from '../locales';

export function useLineText() {
  const t = useBudgetText();
  const tFormula = useFormulaText();

  /** `Floor area`, or `Living room · floor` with `location`. */
  function formatFormula(
    { kind, heightM }: NonNullable<BudgetLine['formula']>,
    location?: string,
  ): string {
    if (kind === 'wall_to_height' && heightM) {
      const height = formatDecimal(heightM);
      return location
        ? joinDetails(location, t('shortFormulas.wallUpTo', { height }))
        : t('line.wallUpTo', { height });
    }
    return location && kind !== 'property_area'
      ? joinDetails(location, t(`shortFormulas.${kind}`))
      : tFormula(kind);
  }

  /** `14.00 m² + 5% wastage`, or null if the quantity is the formula's plain result. */
  function formatCalculation({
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

  return { formatFormula, formatCalculation, formatLocation };
}
