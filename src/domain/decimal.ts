const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_GROUP_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Parses a non-negative number typed with a decimal point or a decimal comma.
 * Returns null for anything else, including "1,000", whose comma is ambiguous.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.normalize('NFKC').trim();
  if (THOUSANDS_GROUP_PATTERN.test(trimmedText)) return null;

  const decimalText = trimmedText.replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null;
}
