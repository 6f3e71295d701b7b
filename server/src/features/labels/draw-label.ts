import type { Asset } from '@domain/api/assets';
import { compact, sumBy } from 'es-toolkit';
import { encode } from 'uqr';
import { pdfColors, type Pdf } from '../../platform/pdf';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Includes the blank border of four modules that a scanner needs. */
function drawCode(pdf: Pdf, link: string, x: number, y: number, side: number): void {
  // Ids are random, so no mask suits them better than another, and trying all is most of the work.
  const { data, size } = encode(link, { ecc: 'M', border: 4, maskPattern: 0 });
  const bars = data.flatMap((modules, row) =>
    Array.from(
      modules.map(Number).join('').matchAll(/1+/g),
      run => `${run.index} ${row} ${run[0].length} 1 re`,
    ),
  );
  // Filled as one path, so that no hairline shows between the rows.
  pdf
    .save()
    .translate(x, y)
    .scale(side / size)
    .fillColor('black')
    .addContent(bars.join('\n'))
    .fill()
    .restore();
}

function drawWords(pdf: Pdf, asset: Asset, { x, y, width, height }: Box): void {
  const size = Math.min(width / 8.5, height / 6.4);
  const place = compact([asset.siteName, asset.location]).join('\n');
  const parts = [
    {
      text: asset.name,
      font: 'black',
      size,
      lines: height > size * 8 ? 3 : 2,
      color: pdfColors.ink,
    },
    { text: asset.tag, font: 'black', size: size * 0.9, lines: 1, color: pdfColors.brand },
    { text: place, font: 'bold', size: size * 0.75, lines: 2, color: pdfColors.secondary },
  ]
    .filter(part => part.text)
    .map(part => {
      const line = pdf.font(part.font, part.size).currentLineHeight(true);
      return {
        ...part,
        height: Math.min(pdf.heightOfString(part.text, { width }), part.lines * line),
      };
    });

  const gap = size / 4;
  let top = y + (height + gap - sumBy(parts, part => part.height + gap)) / 2;
  for (const part of parts) {
    pdf.font(part.font, part.size).fillColor(part.color);
    pdf.text(part.text, x, top, { width, height: part.height + gap, ellipsis: true });
    top += part.height + gap;
  }
}

export function drawLabel(
  pdf: Pdf,
  asset: Asset,
  link: string,
  { x, y, width, height }: Box,
): void {
  const side = Math.min(height, width * 0.52);
  const margin = height * 0.08;
  drawCode(pdf, link, x, y + (height - side) / 2, side);
  drawWords(pdf, asset, {
    x: x + side,
    y: y + margin,
    width: width - side - margin,
    height: height - 2 * margin,
  });
}
