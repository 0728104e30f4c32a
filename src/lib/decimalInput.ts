const MAX_TEXT_LENGTH = 32;
const MINUS_SIGNS = /[\u2212\u2013\u2010]/g;
const FULLWIDTH_CHARACTERS = /[\uff0b-\uff19]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;

const UNGROUPED_NUMBER = /^(\d*)[.,]?(\d*)$/;
/** Captures the integer part, its grouping separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

function normalizeNumberText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(FULLWIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(MINUS_SIGNS, '-')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

function parseUnsigned(text: string, decimalSeparator: '.' | ','): number | null {
  const [, ungroupedInteger = '', ungroupedFraction = ''] = UNGROUPED_NUMBER.exec(text) ?? [];
  const isUngrouped = ungroupedInteger !== '' || ungroupedFraction !== '';
  const [, groupedInteger, groupSeparator, fractionSeparator, groupedFraction = ''] =
    GROUPED_NUMBER.exec(text) ?? [];
  const isGrouped = groupedInteger !== undefined && groupSeparator !== fractionSeparator;

  // "1,800" matches both patterns: it is a fraction only where the comma is the decimal separator.
  if (isGrouped && !(isUngrouped && groupSeparator === decimalSeparator)) {
    return Number(`${groupedInteger.replace(/\D/g, '')}.${groupedFraction}`);
  }
  return isUngrouped ? Number(`0${ungroupedInteger}.${ungroupedFraction}`) : null;
}

/** Parses a typed number with a comma or a period. Returns null when `text` is not a number. */
export function parseDecimal(text: string, decimalSeparator: '.' | ','): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeNumberText(trimmedText);
  const magnitude = parseUnsigned(normalizedText.replace(/^[+-] ?/, ''), decimalSeparator);
  if (magnitude === null) return null;
  return normalizedText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
}

export function toggleSign(text: string): string {
  const normalizedText = normalizeNumberText(text.trim());
  return normalizedText.startsWith('-')
    ? normalizedText.slice(1)
    : `-${normalizedText.replace(/^\+/, '')}`;
}
