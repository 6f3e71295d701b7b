import { sum, sumBy } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import type { Pdf } from '../../../platform/pdf';
import { colors, CONTENT_WIDTH, drawRule, makeRoom, MARGIN, styled, type Style } from './page';

export type Paragraph = [style: Style, text: string];

export interface Column<Item> {
  heading: string;
  /** Left out of the last column, which takes the rest and alone may run over a page. */
  width?: number;
  align?: 'right';
  cell: (item: Item) => string | Paragraph[];
}

const PADDING = { x: 5, y: 2.5 };
const HEADING_HEIGHT = 15;

/** Repeats its headings on each page, and keeps a row whole unless it is longer than one. */
export async function drawTable<Item>(
  pdf: Pdf,
  columns: Column<Item>[],
  items: Item[],
): Promise<void> {
  const placed = columns.map((column, index) => {
    const left = sumBy(columns.slice(0, index), ({ width = 0 }) => width);
    const width = (column.width ?? CONTENT_WIDTH - left) - 2 * PADDING.x;
    return { ...column, x: MARGIN + left + PADDING.x, box: { width, align: column.align } };
  });

  function drawHeadings(): void {
    const top = pdf.y;
    pdf.rect(MARGIN, top, CONTENT_WIDTH, HEADING_HEIGHT).fill(colors.tile);
    for (const { heading, x, box } of placed)
      styled(pdf, 'label').text(heading, x, top + PADDING.y, box);
    pdf.y = top + HEADING_HEIGHT;
  }

  for (const [index, item] of items.entries()) {
    const cells = placed.map(({ cell, x, box }) => {
      const content = cell(item);
      const paragraphs: Paragraph[] = typeof content === 'string' ? [['body', content]] : content;
      const heights = paragraphs.map(([style, text]) =>
        styled(pdf, style).heightOfString(text, box),
      );
      return { paragraphs, x, box, height: sum(heights) + 2 * PADDING.y };
    });
    const height = Math.max(...cells.map(cell => cell.height));
    const isFirst = index === 0;
    if (makeRoom(pdf, height + (isFirst ? HEADING_HEIGHT : 0)) || isFirst) drawHeadings();

    const { page, y: top } = pdf;
    for (const { paragraphs, x, box } of cells) {
      pdf.y = top + PADDING.y;
      for (const [style, text] of paragraphs) styled(pdf, style).text(text, x, pdf.y, box);
    }
    pdf.y = pdf.page === page ? top + height : pdf.y + PADDING.y;
    drawRule(pdf, pdf.y);
    await setImmediate();
  }
}
