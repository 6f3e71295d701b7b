import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { paddedRange } from './axes';

interface Props {
  /** Evenly spaced in time, oldest first. A null is a gap. */
  values: readonly (number | null)[];
  threshold?: number | null;
  state?: keyof typeof INKS;
}

const INKS = { normal: colors.brand, alarm: colors.danger, offline: colors.controlEdge };
const WIDTH = 58;
const HEIGHT = 28;
const DOT = 2.6;

/** A sensor's recent course at a glance. An offline one trails off into dots. */
export function Sparkline({ values, threshold = null, state = 'normal' }: Props) {
  const isOffline = state === 'offline';
  const known = values.flatMap((value, index) => (value === null ? [] : [{ index, value }]));
  const last = known.at(-1);
  const x = scaleLinear(
    [known[0]?.index ?? 0, last?.index ?? 0],
    [DOT, isOffline ? WIDTH * 0.6 : WIDTH - DOT],
  );
  const y = scaleLinear(
    paddedRange(
      known.map(point => point.value).concat(threshold ?? []),
      threshold === null ? 0.6 : 0.05,
    ),
    [HEIGHT - DOT, DOT],
  );
  const path = line<number | null>(
    (_, index) => x(index),
    value => y(value ?? 0),
  )
    .defined(value => value !== null)
    .curve(curveMonotoneX)(values);
  const dotted = { x2: WIDTH, stroke: colors.controlEdge, strokeDasharray: '2.5 2.5' };

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {last && (
          <>
            {threshold !== null && <Line x1={0} y1={y(threshold)} y2={y(threshold)} {...dotted} />}
            <Path
              d={path ?? ''}
              fill="none"
              stroke={INKS[state]}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {isOffline ? (
              <Line
                x1={x(last.index) + DOT}
                y1={y(last.value)}
                y2={y(last.value)}
                strokeWidth={1.4}
                {...dotted}
              />
            ) : (
              <Circle cx={x(last.index)} cy={y(last.value)} r={DOT} fill={INKS[state]} />
            )}
          </>
        )}
      </Svg>
    </View>
  );
}
