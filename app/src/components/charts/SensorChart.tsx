import type { Limit, Reading } from '@domain/rules/condition';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { formatNumber, formatValue } from '../../utils';
import { useTime } from '../ui';
import { type Axis, paddedRange, timeTicks, valueAxis } from './axes';
import { Bands } from './Bands';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { Legend } from './Legend';
import { Marker } from './Marker';
import { type Frame, Plot } from './Plot';
import { Scrubber } from './Scrubber';
import { findExcursions, isPastAny, type Point, type Span, splitAtGaps } from './series';
import { ThresholdLine } from './ThresholdLine';
import { Trace } from './Trace';

interface Props extends Span {
  name: string;
  unit: string;
  /** Oldest first. For a `stepped` line, the first may be from before the period. */
  readings: readonly Reading[];
  thresholds?: readonly Limit[];
  timeZone?: string | null;
  /** Where the sensor was silent. Thinned readings can't tell, so the server says. */
  gaps?: readonly Span[];
  /** For a sensor that reports on change: each value holds until the next. */
  stepped?: boolean;
  /** The stretches to tint; by default, wherever the readings are past a threshold. */
  excursions?: readonly Span[];
  markers?: readonly Point[];
  /** The reading that the chart is about, which is also named on the time axis. */
  highlight?: Point;
  /** `bare` has no value axis, and only `full` has a legend. */
  size?: keyof typeof CHART_HEIGHTS;
}

export const CHART_HEIGHTS = { bare: 104, short: 128, full: 212 };
const LONGEST_UNIT_ON_AXIS = 3;

export function SensorChart({
  name,
  unit,
  readings,
  from,
  to,
  thresholds = [],
  timeZone,
  gaps = [],
  stepped,
  excursions,
  markers = [],
  highlight,
  size = 'full',
}: Props) {
  const { t } = useTranslation();
  const time = useTime(timeZone);

  const points = readings
    .filter(reading => reading.recordedAt >= from)
    .map(({ recordedAt, value }) => ({ at: recordedAt, value }));
  const latest = points.at(-1);
  const end = Math.max(to, latest?.at ?? to);
  const held = stepped ? readings.find(reading => reading.recordedAt < from) : undefined;
  const course = held ? [{ at: from, value: held.value }, ...points] : points;
  const runs = splitAtGaps(
    stepped ? [...course, ...course.slice(-1).map(last => ({ ...last, at: end }))] : course,
    gaps,
  );
  const tinted = excursions ?? runs.flatMap(run => findExcursions(run, thresholds));
  const marked = highlight ? [...markers, highlight] : markers;

  const limits = uniq(thresholds.map(limit => limit.threshold)).sort((a, b) => b - a);
  const values = [...points, ...marked].map(point => point.value).concat(limits);
  const yAxis: Axis =
    size === 'bare'
      ? { domain: paddedRange(values, 0.15), ticks: [] }
      : valueAxis(values, value =>
          unit.length > LONGEST_UNIT_ON_AXIS ? formatNumber(value) : formatValue(value, unit),
        );
  const xAxis: Axis = {
    domain: [from, end],
    ticks: [
      ...(highlight
        ? [{ value: highlight.at, label: time.pattern(highlight.at, 'HH:mm'), alarm: true }]
        : []),
      ...(time.now - end < (end - from) / 20 ? [{ value: end, label: t('time.now') }] : []),
      ...timeTicks({ from, to: end }, time),
    ],
  };

  const colorOf = (point: Point) => (isPastAny(thresholds, point.value) ? 'danger' : 'brand');
  const gapEdges = new Set(gaps.flatMap(gap => [gap.from, gap.to]));

  const renderMarks = (frame: Frame) => (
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
            value={limit}
            label={hasRoom ? t('charts.threshold', { value: formatValue(limit, unit) }) : undefined}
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

  return (
    <View style={styles.chart}>
      <Plot
        label={t('charts.label', { name, from: time.dayTime(from), to: time.dayTime(end) })}
        height={CHART_HEIGHTS[size]}
        xAxis={xAxis}
        yAxis={yAxis}
        renderOverlay={frame => (
          <Scrubber
            frame={frame}
            points={points}
            describe={point => ({
              title: formatValue(point.value, unit),
              detail: time.dayTime(point.at),
            })}
          />
        )}
      >
        {renderMarks}
      </Plot>
      {size === 'full' && (
        <Legend
          entries={[
            { label: t('charts.reading'), color: 'brand', mark: 'line' },
            tinted.length > 0 && {
              label: t('charts.pastThreshold'),
              color: 'danger',
              mark: 'band',
            },
            gaps.length > 0 && { label: t('charts.noData'), color: 'controlEdge', mark: 'band' },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
});
