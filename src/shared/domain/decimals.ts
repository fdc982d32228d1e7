import Big from 'big.js';

/** Rounds half away from zero, and returns a string with two decimals. */
export function roundToHundredths(value: Big.BigSource): string {
  const rounded = new Big(value).round(2, Big.roundHalfUp);
  return rounded.eq(0) ? '0.00' : rounded.toFixed(2);
}

export function sumDecimals(values: readonly Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

/** Parses typed text, which may have full-width digits or `。` as the decimal point. */
export function parseDecimal(text: string): Big | null {
  const normalizedText = text.normalize('NFKC').replace('。', '.').trim();
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? new Big(normalizedText)
    : null;
}

export function hasAtMostDecimals(value: Big, decimalCount: number): boolean {
  return value.round(decimalCount).eq(value);
}

/** `1680` gives `¥1,680.00`, and `-5.5` gives `−¥5.50`. */
export function formatMoney(value: Big.BigSource): string {
  const text = roundToHundredths(value);
  const digits = text.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${text.startsWith('-') ? '−' : ''}¥${digits}`;
}

/** `+¥5.50` or `−¥5.50`. */
export function formatMoneyChange(value: Big.BigSource): string {
  return `${new Big(value).gt(0) ? '+' : ''}${formatMoney(value)}`;
}

/** Drops trailing zeros beyond `minDecimalCount`: `14.000` gives `14`, or `14.00` with 2. */
export function formatDecimal(
  value: Big.BigSource,
  minDecimalCount = 0,
): string {
  const number = new Big(value);
  return number.toFixed(
    hasAtMostDecimals(number, minDecimalCount) ? minDecimalCount : undefined,
  );
}

/** `0.0341` gives `3.41%`. */
export function formatRate(rate: Big.BigSource): string {
  return `${formatDecimal(new Big(rate).times(100))}%`;
}

export function formatArea(areaM2: Big.BigSource): string {
  return `${formatDecimal(areaM2)}\u00A0m²`;
}
