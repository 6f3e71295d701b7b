import { range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { localTime } from '../../../platform/local-time';
import { type Pdf, startPdf } from '../../../platform/pdf';
import type { SensorLog } from '../compile-log';
import { drawChart } from './chart';
import { colors, CONTENT_WIDTH, makeRoom, MARGIN, styled, writeLine } from './page';
import { drawDays, drawExcursions, drawGaps } from './sections';
import { drawFigures, drawHeading } from './summary';
import { describePeriod, joinFacts } from './wording';

const FOOTER_HEIGHT = 60;

function drawSignOff(pdf: Pdf): void {
  makeRoom(pdf, 44);
  const y = pdf.y + 32;
  const width = CONTENT_WIDTH / 3;
  for (const [index, label] of ['Reviewed by', 'Signature', 'Date'].entries()) {
    const left = MARGIN + index * width;
    pdf.rect(left, y, width - 14, 0.5).fill(colors.secondary);
    styled(pdf, 'label').text(label, left, y + 4, { lineBreak: false });
  }
}

/** Each page names what it belongs to, so that a loose or missing sheet is noticed. */
function drawFooters(pdf: Pdf, log: SensorLog, title: string): void {
  const { count } = pdf.bufferedPageRange();
  const origin = `Made with Wrenchline by ${log.madeBy} on ${localTime(log.madeAt, log.sensor.timeZone)}`;
  const box = { width: CONTENT_WIDTH - 70, height: 12, ellipsis: true };
  for (const page of range(count)) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + 14;
    styled(pdf, 'note')
      .text(title, MARGIN, top, box)
      .text(origin, MARGIN, top + 11, box)
      .text(`Page ${page + 1} of ${count}`, MARGIN, top, {
        ...box,
        width: CONTENT_WIDTH,
        align: 'right',
      });
  }
}

export async function printLog(log: SensorLog): Promise<Pdf> {
  const title = joinFacts(log.asset.name, log.sensor.name, describePeriod(log));
  const pdf = await startPdf(title, {
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT },
    bufferPages: true,
  });
  drawHeading(pdf, log);
  drawFigures(pdf, log);
  await setImmediate();
  if (log.trace.length > 0) drawChart(pdf, log);
  else writeLine(pdf, 'strong', 'There are no readings in this period.');
  await drawExcursions(pdf, log);
  await drawGaps(pdf, log);
  await drawDays(pdf, log);
  drawSignOff(pdf);
  drawFooters(pdf, log, title);
  return pdf;
}
