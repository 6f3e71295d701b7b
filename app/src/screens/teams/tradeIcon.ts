import type { Trade } from '@domain/api/teams';
import type { OrNewer } from '@domain/vocabulary';
import {
  DropletsIcon,
  FanIcon,
  FlameIcon,
  type IconGlyph,
  SnowflakeIcon,
  WrenchIcon,
  ZapIcon,
} from '../../components/icons';

const icons: Partial<Record<OrNewer<Trade>, IconGlyph>> = {
  refrigeration: SnowflakeIcon,
  ventilation: FanIcon,
  heating: FlameIcon,
  plumbing: DropletsIcon,
  electrical: ZapIcon,
};

export const tradeIcon = (trade: OrNewer<Trade>): IconGlyph => icons[trade] ?? WrenchIcon;
