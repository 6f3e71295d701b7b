import {
  DropletsIcon,
  FanIcon,
  FlameIcon,
  type IconGlyph,
  SnowflakeIcon,
  WrenchIcon,
  ZapIcon,
} from './glyphs';

const BY_WORD: [RegExp, IconGlyph][] = [
  [/fridge|refriger|freez|cool|chill|cold/i, SnowflakeIcon],
  [/vent|hvac|\bair\b|\bahu\b|\bfan/i, FanIcon],
  [/heat|boiler|oven|furnace/i, FlameIcon],
  [/water|pump|plumb|drain/i, DropletsIcon],
  [/electr|power|generator|\bups\b/i, ZapIcon],
];

const guess = (text: string) => BY_WORD.find(([words]) => words.test(text))?.[1];

export function assetIcon(category: string, name: string): IconGlyph {
  return guess(category) ?? guess(name) ?? WrenchIcon;
}
