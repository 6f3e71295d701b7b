import { foldCase } from '@domain/fold-case';
import { round } from 'es-toolkit';
import type { Rows } from '../table/table';

const spellings: Record<string, RegExp> = {
  '°C': /([°*]|\bo|\bdeg(rees?)?) ?c\b|celsius|centigrade|^c(el)?$|[([]c[)\]]|\btemp(\w*\W+|erature)?c$/,
  '°F': /([°*]|\bdeg(rees?)?) ?f\b|fahrenheit|^o?f$|[([]o?f[)\]]|\btemp(\w*\W+|erature)?o?f$/,
  '%': /%|\brh\b|percent/,
  hPa: /\b(hpa|mbar)\b/,
  kPa: /\bkpa\b/,
  psi: /\bpsi\b/,
  ppm: /\bppm\b/,
};

const conversions: Record<string, (value: number) => number> = {
  '°F °C': value => round((value - 32) / 1.8, 3),
  '°C °F': value => round(value * 1.8 + 32, 3),
};

function knownUnitIn(text: string): string | undefined {
  const folded = foldCase(text).replaceAll('_', ' ');
  return Object.keys(spellings).find(unit => spellings[unit]?.test(folded));
}

export function usualSpelling(unit: string): string {
  return knownUnitIn(unit) ?? unit;
}

/** A common unit anywhere in a heading, or a short word in brackets at its end. */
export function unitInHeading(heading: string): string | undefined {
  const bracketed = /[([](?!-|(?:avg|min|max|mean)\b)([^\s\d()[\]][^\s()[\]]{0,6})[)\]]$/i;
  return knownUnitIn(heading) ?? bracketed.exec(heading)?.[1];
}

export function isUnitHeading(heading = ''): boolean {
  return /^((ch\d+|temp\w*|value)[ _])?(units?|uom)$/i.test(heading);
}

/** From a setting such as "Unit: °F". A lone letter may as well name a piece of equipment. */
export function findStatedUnit(above: Rows): string | undefined {
  return above
    .map(cells => /^(?:temp\w* )?units?[\s:=]+(\S.+)$/i.exec(cells.join(' ').trim())?.[1] ?? '')
    .map(knownUnitIn)
    .find(Boolean);
}

export function isSameUnit(one: string, other: string): boolean {
  return foldCase(usualSpelling(one)) === foldCase(usualSpelling(other));
}

/** A spelling that is not known here may be another name for the same unit. */
export function surelyDiffer(one: string, other: string): boolean {
  return [one, other].every(knownUnitIn) && !isSameUnit(one, other);
}

export function conversion(from: string, to: string): ((value: number) => number) | undefined {
  return conversions[`${usualSpelling(from)} ${usualSpelling(to)}`];
}
