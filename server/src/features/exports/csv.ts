import { guardFormula } from '@domain/tables/formula-guard';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { answerFile } from '../../platform/routing';

type Cell = string | number | null;

/** How to fill each column, by its heading. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

export interface Table<Item> {
  columns: Columns<Item>;
  /** Each is fetched only as the client takes the earlier ones, so memory stays flat. */
  batches: AsyncIterable<Item[]>;
}

/** Few enough to write without keeping a reading waiting. */
export const ROWS_IN_A_BATCH = 500;

const guarded = (cell: Cell): Cell => (typeof cell === 'string' ? guardFormula(cell) : cell);
const toLines = (rows: Cell[][]): string => `${Papa.unparse(rows)}\r\n`;

async function* write<Item>({ columns, batches }: Table<Item>): AsyncGenerator<string> {
  // Without the mark, Excel reads UTF-8 as the system's old code page.
  yield Papa.BYTE_ORDER_MARK + toLines([Object.keys(columns)]);
  const cells = Object.values(columns);
  for await (const items of batches) {
    if (items.length > 0) yield toLines(items.map(item => cells.map(cell => guarded(cell(item)))));
  }
}

export function sendCsv<Item>(reply: FastifyReply, table: Table<Item>, name: string): FastifyReply {
  const text = Readable.from(write(table), { objectMode: false });
  return answerFile(reply, { name, type: 'text/csv; charset=utf-8' }, text);
}
