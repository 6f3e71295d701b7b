import {
  ActivityIcon,
  DropletsIcon,
  GaugeIcon,
  type IconGlyph,
  ThermometerIcon,
  WindIcon,
  ZapIcon,
} from './glyphs';

const BY_WORD: [RegExp, IconGlyph][] = [
  [/temp/i, ThermometerIcon],
  [/filter|air|co2|co₂|differential/i, WindIcon],
  [/pressure/i, GaugeIcon],
  [/humid|water|leak|level|flow/i, DropletsIcon],
  [/power|volt|current|energy|battery/i, ZapIcon],
];

/** Metrics are free text, so the icon is a guess from the words in one. */
export function metricIcon(metric: string): IconGlyph {
  return BY_WORD.find(([words]) => words.test(metric))?.[1] ?? ActivityIcon;
}
