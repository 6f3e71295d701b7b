import type { FastifyReply } from 'fastify';
import { createRequire } from 'node:module';
import { answerFile } from './routing';

export type Pdf = PDFKit.PDFDocument;

export const pdfColors = {
  brand: '#0066B2',
  ink: '#181B1F',
  secondary: '#5E677A',
};

/** Lato's own release, since the build on Google Fonts has no Greek or Cyrillic. */
function lato(weight: string): string {
  return createRequire(import.meta.url).resolve(
    `lato-font/fonts/lato-${weight}/lato-${weight}.woff`,
  );
}

/**
 * A document whose fonts are named `regular`, `bold` and `black`. Drawing blocks the thread, so a
 * long job awaits `setImmediate` between its steps.
 */
export async function startPdf(title: string, options: PDFKit.PDFDocumentOptions): Promise<Pdf> {
  // Loaded on first use, so that a server which prints nothing spends no memory on it.
  const { default: PdfDocument } = await import('pdfkit');
  const info = { Title: title, Creator: 'Wrenchline' };
  return new PdfDocument({ ...options, info, displayTitle: true, font: lato('normal') })
    .registerFont('regular', lato('normal'))
    .registerFont('bold', lato('bold'))
    .registerFont('black', lato('black'));
}

/** Ends the document and answers with it. */
export function sendPdf(reply: FastifyReply, pdf: Pdf, name: string): FastifyReply {
  pdf.end();
  return answerFile(reply, { name, type: 'application/pdf' }, pdf);
}
