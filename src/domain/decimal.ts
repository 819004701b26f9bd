const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Parses a non-negative number typed with a decimal point or comma. Anything else gives null. */
export function parseDecimal(text: string): number | null {
  const decimalText = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null;
}
