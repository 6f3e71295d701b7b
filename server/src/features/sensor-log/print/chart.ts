import type { Reading } from '@domain/rules/condition';
import { formatValue } from '@domain/rules/title';
import type { Span } from '@domain/sensors/thinning';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { clamp, uniq } from 'es-toolkit';
import { DateTime } from 'luxon';
import { splitDays } from '../../../platform/days';
import type { Pdf } from '../../../platform/pdf';
import { quantity } from '../../alerts/phrases';
import type { SensorLog } from '../compile-log';
import { colors, CONTENT_WIDTH, drawRule, makeRoom, MARGIN, styled } from './page';

interface Frame {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  left: number;
  top: number;
}

const HEIGHT = 140;
const RIGHT = MARGIN + CONTENT_WIDTH;
const VALUE_TICKS = 5;
const MOST_TIME_TICKS = 8;
const THINNEST_BAND = 1.2;
/** A device may send the largest number there is, and the axis must be longer than its values. */
const LARGEST_DRAWN = 1e300;
const ONE_LINE = { lineBreak: false };

function timeTicks({ period, days }: SensorLog): { time: number; label: string }[] {
  const [unit, pattern] =
    days.length <= 2
      ? (['hour', 'HH:mm'] as const)
      : days.length <= 120
        ? (['day', 'd MMM'] as const)
        : (['month', 'MMM yyyy'] as const);
  const starts = [...splitDays(period, unit)]
    .map(({ since }) => DateTime.fromMillis(since, { zone: period.timeZone, locale: 'en-GB' }))
    .filter(start => unit !== 'month' || start.day === 1);
  const step = Math.max(1, Math.round(starts.length / MOST_TIME_TICKS));
  return starts
    .filter((start, index) => (unit === 'hour' ? start.hour : index) % step === 0)
    .map(start => ({ time: start.toMillis(), label: start.toFormat(pattern) }));
}

function drawAxes(pdf: Pdf, { x, y, left, top }: Frame, log: SensorLog): void {
  styled(pdf, 'note');
  for (const value of y.ticks(VALUE_TICKS)) {
    const label = formatValue(value);
    drawRule(pdf, y(value), left);
    pdf.text(label, left - 5 - pdf.widthOfString(label), y(value) - 5, ONE_LINE);
  }
  for (const { time, label } of timeTicks(log)) {
    pdf
      .moveTo(x(time), top)
      .lineTo(x(time), top + HEIGHT + 3)
      .stroke(colors.rule);
    pdf.text(label, x(time) - pdf.widthOfString(label) / 2, top + HEIGHT + 5, ONE_LINE);
  }
}

function drawBands(pdf: Pdf, { x, top }: Frame, spans: Span[], color: string): void {
  for (const { from, to } of spans) {
    pdf.rect(x(from), top, Math.max(THINNEST_BAND, x(to) - x(from)), HEIGHT).fill(color);
  }
}

function drawTrace(pdf: Pdf, { x, y }: Frame, { trace, gaps, sensor }: SensorLog): void {
  let last: Reading | undefined;
  let gapsPassed = 0;
  pdf.save().lineWidth(0.7).lineJoin('round').lineCap('round').strokeColor(colors.brand);
  for (const reading of trace) {
    const [across, up] = [x(reading.recordedAt), y(reading.value)];
    for (; reading.recordedAt > (gaps[gapsPassed]?.from ?? Infinity); gapsPassed++)
      last = undefined;
    if (!last) pdf.moveTo(across, up);
    else if (sensor.reportsOnChange) pdf.lineTo(across, y(last.value));
    pdf.lineTo(across, up);
    last = reading;
  }
  pdf.stroke().restore();
}

function drawLimit(pdf: Pdf, left: number, right: number, y: number): void {
  pdf.save().dash(3, { space: 2 }).lineWidth(0.7).strokeColor(colors.alarm);
  pdf.moveTo(left, y).lineTo(right, y).stroke().restore();
}

function drawLegend(pdf: Pdf, { left, top }: Frame, { sensor }: SensorLog, limits: number[]): void {
  const y = top + HEIGHT + 27;
  let x = left;
  function name(label: string): void {
    styled(pdf, 'note').text(label, x + 18, y - 5, ONE_LINE);
    x += pdf.widthOfString(label) + 34;
  }
  const marks = [
    [`Reading (${sensor.unit})`, colors.brand, 1],
    ['Excursion', colors.alarmFill, 8],
    ['Gap', colors.gapFill, 8],
  ] as const;
  for (const [label, color, height] of marks) {
    pdf.rect(x, y - height / 2, 13, height).fill(color);
    name(label);
  }
  if (limits.length > 0) {
    drawLimit(pdf, x, x + 13, y);
    name(`Limit (${limits.map(limit => quantity(limit, sensor)).join(', ')})`);
  }
  pdf.y = y + 4;
}

export function drawChart(pdf: Pdf, log: SensorLog): void {
  makeRoom(pdf, HEIGHT + 40);
  const limits = uniq([...log.conditions, ...log.excursions].map(limit => limit.threshold));
  const values = [...log.trace.map(reading => reading.value), ...limits].map(value =>
    clamp(value, -LARGEST_DRAWN, LARGEST_DRAWN),
  );
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = (high - low || Math.abs(high) || 1) * 0.05;

  const top = pdf.y;
  const y = scaleLinear([low - room, high + room], [top + HEIGHT, top])
    .nice(VALUE_TICKS)
    .clamp(true);
  styled(pdf, 'note');
  const labelWidths = y.ticks(VALUE_TICKS).map(value => pdf.widthOfString(formatValue(value)));
  const left = MARGIN + Math.max(0, ...labelWidths) + 5;
  const x = scaleLinear([log.period.since, log.period.before], [left, RIGHT]).clamp(true);
  const frame = { x, y, left, top };

  drawBands(pdf, frame, log.excursions, colors.alarmFill);
  drawBands(pdf, frame, log.gaps, colors.gapFill);
  drawAxes(pdf, frame, log);
  drawTrace(pdf, frame, log);
  for (const limit of limits) drawLimit(pdf, left, RIGHT, y(limit));
  drawLegend(pdf, frame, log, limits);
}
