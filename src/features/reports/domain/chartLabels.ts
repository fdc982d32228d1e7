const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1000, suffix: 'k' },
  ],
  zh: [{ size: 10_000, suffix: '万' }],
};

/** Returns a label for a bar: `152400` gives `152k` or `15万`, and `5240` gives `5.2k`. */
export function formatCompactAmount(
  amount: number,
  language: keyof typeof UNITS_BY_LANGUAGE,
): string {
  const magnitude = Math.abs(amount);
  const unit = UNITS_BY_LANGUAGE[language].find(
    ({ size }) => magnitude >= size,
  );
  const unitCount = magnitude / (unit?.size ?? 1);
  const decimalCount = unit && unitCount < 10 ? 1 : 0;
  const sign = amount < 0 ? '−' : '';
  return `${sign}${Number(unitCount.toFixed(decimalCount))}${
    unit?.suffix ?? ''
  }`;
}
