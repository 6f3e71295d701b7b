import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import type { Axis, Tick } from './axes';
import { ChartLabel, LABEL_HEIGHT, labelWidth } from './ChartLabel';

/** Where values fall on a plot, and the edges of its drawing area. */
export interface Frame {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Props {
  /** What the chart shows, for a screen reader. */
  label: string;
  height: number;
  xAxis: Axis;
  yAxis: Axis;
  /** SVG marks. */
  children: (frame: Frame) => ReactNode;
  /** Views over the marks. */
  renderOverlay?: (frame: Frame) => ReactNode;
}

const MARK_ROOM = 7;

/** Keeps the ticks whose labels, each `size` long around its `centre`, overlap no earlier one. */
function withoutOverlaps(labels: (Tick & { centre: number; size: number })[]) {
  const kept: typeof labels = [];
  for (const label of labels) {
    if (
      kept.every(
        other => Math.abs(other.centre - label.centre) > (other.size + label.size) / 2 + spacing.xs,
      )
    ) {
      kept.push(label);
    }
  }
  return kept;
}

/** The axes and grid of any chart, as wide as its parent. */
export function Plot({ label, height, xAxis, yAxis, children, renderOverlay }: Props) {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, ...yAxis.ticks.map(tick => labelWidth(tick.label) + spacing.sm));
  const [right, top, bottom] = [width - MARK_ROOM, MARK_ROOM, height - LABEL_HEIGHT - spacing.xs];
  const x = scaleLinear(xAxis.domain, [left, right]);
  const y = scaleLinear(yAxis.domain, [bottom, top]);
  const frame = { x, y, left, right, top, bottom };

  const rows = withoutOverlaps(
    yAxis.ticks.map(tick => ({ ...tick, centre: y(tick.value), size: LABEL_HEIGHT })),
  );
  const columns = withoutOverlaps(
    xAxis.ticks.map(tick => {
      const size = labelWidth(tick.label) + spacing.xs;
      return {
        ...tick,
        size,
        centre: Math.min(Math.max(x(tick.value), left + size / 2), width - size / 2),
      };
    }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {rows.map(row => (
              <Fragment key={row.value}>
                <Line
                  x1={left}
                  x2={right}
                  y1={row.centre}
                  y2={row.centre}
                  stroke={colors.divider}
                />
                <ChartLabel anchor="end" x={left - spacing.sm + 2} y={row.centre + spacing.xs}>
                  {row.label}
                </ChartLabel>
              </Fragment>
            ))}
            <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.handle} />
            {columns.map(column => (
              <Fragment key={column.value}>
                <Line
                  x1={x(column.value)}
                  x2={x(column.value)}
                  y1={bottom}
                  y2={bottom + 3}
                  stroke={colors.handle}
                />
                <ChartLabel
                  anchor="middle"
                  alarm={column.alarm}
                  x={column.centre}
                  y={height - spacing.xxs}
                >
                  {column.label}
                </ChartLabel>
              </Fragment>
            ))}
            {children(frame)}
          </Svg>
          {renderOverlay?.(frame)}
        </>
      )}
    </View>
  );
}
