import type { Limit } from '@domain/rules/condition';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { formatTyped } from '../../utils';
import { Bands } from './Bands';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { Marker } from './Marker';
import type { Frame } from './Plot';
import { isPastAny, type Point, type Span } from './series';
import { ThresholdLine } from './ThresholdLine';
import { Trace } from './Trace';

interface Props {
  frame: Frame;
  unit: string;
  points: readonly Point[];
  runs: readonly Point[][];
  thresholds: readonly Limit[];
  gaps: readonly Span[];
  tinted: readonly Span[];
  marked: readonly Point[];
  highlight?: Point;
  stepped?: boolean;
}

/** What a `SensorChart` draws between its axes, from the back to the front. */
export function SensorMarks({
  frame,
  unit,
  points,
  runs,
  thresholds,
  gaps,
  tinted,
  marked,
  highlight,
  stepped,
}: Props) {
  const { t } = useTranslation();
  const latest = points.at(-1);
  const limits = uniq(thresholds.map(limit => limit.threshold)).sort((a, b) => b - a);
  const colorOf = (point: Point) => (isPastAny(thresholds, point.value) ? 'danger' : 'brand');
  const gapEdges = new Set(gaps.flatMap(gap => [gap.from, gap.to]));

  return (
    <>
      <Bands frame={frame} spans={gaps} color="controlEdge" />
      <Bands frame={frame} spans={tinted} color="danger" />
      <Trace frame={frame} runs={runs} thresholds={thresholds} stepped={stepped} />
      {limits.map((limit, index) => {
        const hasRoom =
          frame.y(limit) - frame.y(limits[index - 1] ?? limit) > LABEL_HEIGHT || index === 0;
        return (
          <ThresholdLine
            key={limit}
            frame={frame}
            runs={runs}
            value={limit}
            label={hasRoom ? t('charts.threshold', { value: formatTyped(limit, unit) }) : undefined}
          />
        );
      })}
      {highlight && (
        <Line
          x1={frame.x(highlight.at)}
          x2={frame.x(highlight.at)}
          y1={frame.y(highlight.value)}
          y2={frame.bottom}
          stroke={colors.danger}
          strokeOpacity={0.5}
        />
      )}
      {points
        .filter(point => gapEdges.has(point.at))
        .map(point => (
          <Marker hollow key={point.at} frame={frame} point={point} color={colorOf(point)} />
        ))}
      {latest && marked.length === 0 && !gapEdges.has(latest.at) && (
        <Marker frame={frame} point={latest} color={colorOf(latest)} />
      )}
      {marked.map((point, index) => (
        <Marker key={index} frame={frame} point={point} color="danger" />
      ))}
      {runs.length === 0 && !highlight && (
        <ChartLabel
          anchor="middle"
          x={(frame.left + frame.right) / 2}
          y={frame.bottom - spacing.md}
        >
          {t('charts.noReadings')}
        </ChartLabel>
      )}
    </>
  );
}
