import { pdfColors, type Pdf } from '../../../platform/pdf';

export const MARGIN = 44;
/** A4, in points. */
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;

export const colors = {
  ...pdfColors,
  alarm: '#CF1322',
  alarmFill: '#F8D7DA',
  gapFill: '#DFE2E7',
  rule: '#E2E6EB',
  tile: '#EFF6FF',
};

const styles = {
  title: ['black', 21, colors.ink],
  overline: ['black', 10, colors.brand],
  heading: ['black', 13, colors.ink],
  strong: ['bold', 9, colors.ink],
  body: ['regular', 9, colors.ink],
  // Heavier as well as red, so that it survives a black-and-white printer.
  alarm: ['black', 9, colors.alarm],
  label: ['bold', 8, colors.secondary],
  note: ['regular', 8, colors.secondary],
} as const;

export type Style = keyof typeof styles;

export function styled(pdf: Pdf, style: Style): Pdf {
  const [font, size, color] = styles[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Turns the page unless that much of it is left, and says whether it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
  const isFull = pdf.y + height > pdf.page.maxY();
  if (isFull) pdf.addPage();
  return isFull;
}

export function drawRule(pdf: Pdf, y: number, left = MARGIN, right = MARGIN + CONTENT_WIDTH): void {
  pdf.moveTo(left, y).lineTo(right, y).lineWidth(0.5).stroke(colors.rule);
}

export function writeLine(pdf: Pdf, style: Style, text: string): void {
  styled(pdf, style).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
  pdf.y += 3;
}

export function startSection(pdf: Pdf, heading: string, note: string): void {
  pdf.y += 13;
  makeRoom(pdf, 100);
  writeLine(pdf, 'heading', heading);
  writeLine(pdf, 'note', note);
  pdf.y += 3;
}
