import { Path } from 'react-native-svg';
import { type ColorName, colors } from '../../theme';
import type { Frame } from './Plot';
import type { Span } from './series';

interface Props {
  frame: Frame;
  spans: readonly Span[];
  color: ColorName;
}

export const BAND_OPACITY = 0.14;
const THINNEST = 2;

/** Tints stretches of the horizontal axis, from top to bottom. */
export function Bands({ frame: { x, left, right, top, bottom }, spans, color }: Props) {
  const outlines = spans.map(({ from, to }) => {
    const end = Math.min(right, x(to));
    const start = Math.max(left, Math.min(x(from), end - THINNEST));
    return end > start ? `M${start},${top}H${end}V${bottom}H${start}Z` : '';
  });
  return <Path d={outlines.join('')} fill={colors[color]} fillOpacity={BAND_OPACITY} />;
}
