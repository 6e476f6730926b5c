export const MAX_FRACTION_DIGITS = 3;

type DecimalError = 'empty' | 'malformed' | 'tooPrecise' | 'tooLarge';

type ParsedDecimal = { value: number } | { error: DecimalError };

/** Spaces may surround the separator. A space between digits is ambiguous and does not match. */
const DECIMAL_PATTERN = /^(\d*)(?:\s*[.,٫]\s*(\d*))?$/;

/** The decimal pad types these digits in Arabic and Persian locales. */
const EASTERN_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses an unsigned decimal with a point or a comma. "18." and ",5" are valid. */
export function parseDecimal(text: string): ParsedDecimal {
  const trimmedText = normalizeDigits(text.trim());
  if (trimmedText === '') return { error: 'empty' };

  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(trimmedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') return { error: 'malformed' };
  if (/[1-9]/.test(fractionDigits.slice(MAX_FRACTION_DIGITS))) return { error: 'tooPrecise' };

  const value = Number(`${integerDigits}.${fractionDigits}`);
  return Number.isFinite(value) ? { value } : { error: 'tooLarge' };
}
