import { isUpperLimit, type Limit } from '@domain/rules/condition';
import { max, min } from 'd3-array';
import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { partition } from 'es-toolkit';
import { useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';
import type { Frame } from './Plot';
import type { Point } from './series';

interface Props {
  frame: Frame;
  /** Unbroken stretches of the line. */
  runs: readonly Point[][];
  thresholds?: readonly Limit[];
  /** Holds each value until the next. */
  stepped?: boolean;
}

const STROKE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A blue line over a fading wash, which turns red wherever it is past a threshold. */
export function Trace({ frame: { x, y, right, bottom }, runs, thresholds = [], stepped }: Props) {
  const id = useId();
  const curve = stepped ? curveStepAfter : curveMonotoneX;
  const placed = runs.map(run =>
    run.map((point): [number, number] => [x(point.at), y(point.value)]),
  );
  const path = placed.map(line().curve(curve)).join('');
  const areaTo = (level: number) => placed.map(area().y0(level).curve(curve)).join('');

  const level = (limit: Limit) => y(limit.threshold);
  const [upper, lower] = partition(thresholds, limit => isUpperLimit(limit.comparator));
  const ceiling = max(upper, level) ?? 0;
  const foot = bottom + STROKE.strokeWidth;
  const floor = min(lower, level) ?? foot;
  const zones = [
    { name: 'within', from: ceiling, to: floor },
    { name: 'above', from: 0, to: ceiling, limit: ceiling },
    { name: 'below', from: floor, to: foot, limit: floor },
  ].filter(zone => zone.to > zone.from);

  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.brand} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.brand} stopOpacity={0.02} />
        </LinearGradient>
        {zones.map(({ name, from, to }) => (
          <ClipPath key={name} id={id + name}>
            <Rect x={0} y={from} width={right + STROKE.strokeWidth} height={to - from} />
          </ClipPath>
        ))}
      </Defs>
      <Path d={areaTo(bottom)} fill={`url(#${id})`} />
      {zones.map(({ name, limit }) => (
        <G key={name} clipPath={`url(#${id}${name})`}>
          {limit !== undefined && (
            <Path d={areaTo(limit)} fill={colors.dangerEdge} fillOpacity={0.8} />
          )}
          <Path d={path} stroke={limit === undefined ? colors.brand : colors.danger} {...STROKE} />
        </G>
      ))}
    </>
  );
}
