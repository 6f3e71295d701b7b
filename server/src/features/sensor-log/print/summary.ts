import type { Reading } from '@domain/rules/condition';
import type { Span } from '@domain/sensors/thinning';
import { maxBy, minBy, sumBy, upperFirst } from 'es-toolkit';
import { localTime } from '../../../platform/local-time';
import type { Pdf } from '../../../platform/pdf';
import { quantity } from '../../alerts/phrases';
import type { SensorLog } from '../compile-log';
import { timeCovered } from '../gaps';
import { colors, CONTENT_WIDTH, drawRule, makeRoom, MARGIN, styled, writeLine } from './page';
import { describeCondition, describePeriod, formatCount, formatLength, joinFacts } from './wording';

const GAP = 6;
const TILE_HEIGHT = 52;

function drawFacts(pdf: Pdf, facts: Record<string, string>): void {
  const top = pdf.y;
  const width = CONTENT_WIDTH / 3;
  const bottoms = Object.entries(facts).map(([label, value], index) => {
    const box = { width: width - GAP };
    styled(pdf, 'label').text(label, MARGIN + index * width, top, box);
    return styled(pdf, 'body').text(value, box).y;
  });
  pdf.y = Math.max(...bottoms) + 8;
}

export function drawHeading(pdf: Pdf, log: SensorLog): void {
  const { asset, sensor, conditions } = log;
  writeLine(pdf, 'overline', joinFacts('Sensor log', log.organizationName));
  writeLine(pdf, 'title', joinFacts(asset.name, sensor.name));
  writeLine(pdf, 'heading', describePeriod(log));
  drawRule(pdf, pdf.y + 5);
  pdf.y += 14;
  drawFacts(pdf, {
    Site: joinFacts(sensor.siteName, asset.location),
    Asset: joinFacts(
      `${asset.make} ${asset.model}`.trim() || asset.name,
      asset.tag && `tag ${asset.tag}`,
      asset.serialNumber && `serial ${asset.serialNumber}`.replaceAll(' ', '\u00A0'),
    ),
    'Device ID': sensor.readByHand ? 'None: read by hand' : sensor.externalDeviceId,
  });
  drawFacts(pdf, {
    Measures: `${upperFirst(sensor.metric)} (${sensor.unit})`,
    'Limits now in force':
      conditions.map(condition => describeCondition(condition, log)).join('\n') || 'None',
    'Days and times are in': sensor.timeZone,
  });
}

export function drawFigures(pdf: Pdf, { days, sensor, period, excursions, gaps }: SensorLog): void {
  const extremes = days.flatMap(day => [day.lowest ?? [], day.highest ?? []].flat());
  const ofReading = (reading?: Reading): string[] =>
    reading
      ? [quantity(reading.value, sensor), localTime(reading.recordedAt, sensor.timeZone)]
      : ['–'];
  const ofSpans = (spans: Span[]): string[] =>
    spans.length > 0
      ? [formatCount(spans.length), `${formatLength(timeCovered(spans, period))} in all`]
      : ['None'];
  const figures = Object.entries({
    Readings: [
      formatCount(sumBy(days, day => day.count)),
      days.length > 1
        ? `on ${days.filter(day => day.count > 0).length} of ${days.length} days`
        : '',
    ],
    Lowest: ofReading(minBy(extremes, reading => reading.value)),
    Highest: ofReading(maxBy(extremes, reading => reading.value)),
    Excursions: ofSpans(excursions),
    Gaps: ofSpans(gaps),
  });

  makeRoom(pdf, TILE_HEIGHT);
  const top = pdf.y;
  const width = (CONTENT_WIDTH + GAP) / figures.length - GAP;
  for (const [index, [label, [value = '', detail = '']]] of figures.entries()) {
    const left = MARGIN + index * (width + GAP);
    const box = { width: width - 12, height: 16, ellipsis: true };
    pdf.roundedRect(left, top, width, TILE_HEIGHT, 6).fill(colors.tile);
    styled(pdf, 'label').text(label, left + 8, top + 7, box);
    styled(pdf, 'heading').text(value, left + 8, top + 18, box);
    styled(pdf, 'note').text(detail, left + 8, top + 36, box);
  }
  pdf.y = top + TILE_HEIGHT + 18;
}
