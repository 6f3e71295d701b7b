import type { Limit, Reading } from '@domain/rules/condition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useTime } from '../../hooks/useTime';
import { spacing } from '../../theme';
import { formatNumber, formatValue } from '../../utils';
import { type Axis, paddedRange, timeTicks, valueAxis } from './axes';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { Scrubber } from './Scrubber';
import { SensorMarks } from './SensorMarks';
import { findExcursions, splitAtGaps, type Point, type Span } from './series';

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
  /** `bare` has no value axis, and only `full` has a legend for its bands. */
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
  const mostTimeSteps = useIsCramped() ? 3 : 5;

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

  const values = [...points, ...marked]
    .map(point => point.value)
    .concat(thresholds.map(limit => limit.threshold));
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
      ...timeTicks({ from, to: end }, time, mostTimeSteps),
    ],
  };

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
        {frame => (
          <SensorMarks
            frame={frame}
            unit={unit}
            points={points}
            runs={runs}
            thresholds={thresholds}
            gaps={gaps}
            tinted={tinted}
            marked={marked}
            highlight={highlight}
            stepped={stepped}
          />
        )}
      </Plot>
      {size === 'full' && tinted.length + gaps.length > 0 && (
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
