export const titlePlaceholders = ['{sensor}', '{value}'] as const;

const PLACEHOLDER = /\{[^{}]*\}/g;
const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 120;
/** Devices mostly send 32-bit floats, whose digits beyond these are noise. */
const SIGNIFICANT_DIGITS = 7;

/** A value as people read it: 8.300000001 is 8.3, and whole digits are never rounded away. */
export function formatValue(value: number): string {
  const wholeDigitsOnly = Math.abs(value) >= 10 ** SIGNIFICANT_DIGITS;
  return String(
    wholeDigitsOnly ? Math.round(value) : Number(value.toPrecision(SIGNIFICANT_DIGITS)),
  );
}

/** The placeholders of a template, braces included, that `fillTitle` would not fill. */
export function unknownPlaceholders(template: string): string[] {
  const known: readonly string[] = titlePlaceholders;
  return (template.match(PLACEHOLDER) ?? []).filter(placeholder => !known.includes(placeholder));
}

/** Always gives a valid order title, because a title must never stop a rule from firing. */
export function fillTitle(template: string, sensorName: string, value: number): string {
  const fillings: Record<string, string> = {
    '{sensor}': sensorName,
    '{value}': formatValue(value),
  };
  const filled = template.replace(PLACEHOLDER, found => fillings[found] ?? found).trim();
  const isTooShort = Array.from(filled).length < MIN_TITLE_LENGTH;
  return fitTitle(isTooShort ? `${sensorName}: ${filled}` : filled);
}

export function fitTitle(title: string): string {
  const halfOfASurrogatePair = /[\uD800-\uDBFF]$/;
  return title.slice(0, MAX_TITLE_LENGTH).replace(halfOfASurrogatePair, '').trimEnd();
}
