import { round } from 'es-toolkit';

const ordinary = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });
const tiny = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 3 });
const exact = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 15 });

const signed = (value: number, digits: Intl.NumberFormat) =>
  (value < 0 ? '−' : '') + digits.format(Math.abs(value));

const withUnit = (number: string, unit: string) => `${number}\u00A0${unit}`.trimEnd();

/** A count or a sensor's value without float noise: 8.300000001 is "8.3", and 0.0042 is not "0". */
export function formatNumber(value: number): string {
  return signed(value, Math.abs(value) < 1 ? tiny : ordinary);
}

/** Such as "9.1 °C", never split across lines. */
export function formatValue(value: number, unit: string): string {
  return withUnit(formatNumber(value), unit);
}

/** A limit or an answer that someone typed, of which every decimal is meant: "2.275 V". */
export function formatTyped(value: number, unit = ''): string {
  return withUnit(signed(value, exact), unit);
}

/** Rounds a figure worked out from readings, so that it looks no more exact than they do. */
export function roundLike(value: number, readings: readonly number[]): number {
  const decimals = readings.map(reading => formatNumber(reading).split('.')[1]?.length ?? 0);
  return round(value, Math.max(0, ...decimals));
}

/** Reads a typed number, with a point or a comma for decimals. Null when blank, NaN when it is no number. */
export function parseNumber(text: string): number | null {
  const plain = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  if (plain === '') {
    return null;
  }
  if (/^\D?[1-9]\d{0,2},\d{3}$/.test(text.trim())) {
    // "1,200" is 1.2 to some and 1200 to others.
    return NaN;
  }
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
