import fc from 'fast-check';
import { encode } from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { lines, workbook } from '../../../../test/imports';
import { readRecords } from '../records/read-records';
import answer from '../table-thread';

const read = file => readRecords(Buffer.from(file), { kind: 'assets' });
const cellsOf = async file => (await read(file)).rows.map(row => [row.siteName, row.name, row.tag]);

const headings = ['Site', 'Name', 'Tag'];
const assets = [
  ['Århus', 'Køleskab, “øst” – 5 €', '007'],
  ['Köln', 'Pump 2"', '1E10'],
];
const written = (options = {}) =>
  Papa.unparse([headings, ...assets], { newline: '\n', ...options });
const clean = written();

test.for(
  Object.entries({
    'UTF-8 with a byte-order mark': `\ufeff${clean}`,
    'Windows-1252': encode(clean, 'windows-1252'),
    'Windows-1252 that starts as plain ASCII': encode(
      `Register${' '.repeat(300_000)}\n${clean}`,
      'windows-1252',
    ),
    'UTF-16': encode(`\ufeff${written({ delimiter: '\t' })}`, 'utf-16le'),
    'big-endian UTF-16': encode(`\ufeff${clean}`, 'utf-16be'),
    'accents as separate characters': clean.normalize('NFD'),
    'no-break spaces': clean.replace('Pump 2', 'Pump\u00a02'),
    'a stray zero byte': clean.replace('Köln', 'Köln\0'),
    semicolons: `sep=;\n${written({ delimiter: ';' })}`,
    'a space after each comma': written({ delimiter: ', ', quotes: true }),
    'mixed line ends': clean.replace('\n', '\r').replace('\n', '\r\n'),
    'a title and empty rows': lines(
      'Equipment',
      'Site:,All',
      '',
      clean.replace('\n', '\n,,\n \n'),
      ',,',
      '',
    ),
    'other headings': clean.replace('Site,Name,Tag', 'FACILITY ,asset_name,Tag No.'),
  }),
)('a file with %s reads like a clean one', async ([, file]) => {
  expect(await cellsOf(file)).toEqual(assets);
});

test.for([
  ['', 'The file is empty'],
  ['Site,Name\n', 'no rows below its headings'],
  ['Site,Name\nA,B\nA,"Pump\nA,Fan', 'row 3 starts with a quotation mark'],
  [Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'neither CSV nor XLSX'],
  ['PK\x03\x04 and no more', 'not an XLSX workbook'],
])('unreadable file %# is refused with its cause', async ([file, cause]) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test('text in another code page is refused, not stored garbled', async () => {
  const { errors } = await read(encode('Site,Name\nA,Холодильник', 'windows-1251'));
  expect(errors).toEqual([{ row: 2, message: expect.stringContaining('CSV UTF-8') }]);
});

test('any text comes back as it was written, whatever the separator', async () => {
  const unit = fc.constantFrom(...'ab é,;|\t"\n\'=0癌');
  const cell = fc.string({ unit, maxLength: 12 }).map(text => `x${text}x`);
  const rows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(...',;\t|'), async (body, delimiter) => {
      expect(await cellsOf(Papa.unparse([headings, ...body], { delimiter }))).toEqual(body);
    }),
    { seed: 8, numRuns: 150 },
  );
});

test('a damaged file is read or refused, and never crashes a reader', async () => {
  const log = lines('Date;Time;Temp (°C)', '14.03.26;13:00;4,5', '15.03.26;1:30 PM;-1e2');
  const sensors = lines('Asset,Name,Metric,Unit,Device ID,Valid Min', 'A,B,door,open,d1,0.5');
  const originals = [clean, log, sensors, await workbook({ Plant: [headings, ...assets] })];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(4),
    fc.oneof(fc.uint8Array({ maxLength: 3 }), fc.constantFrom(...'",;\n\t0.9/:-')),
  );
  const sensor = { timeZone: 'Europe/Dublin', unit: '°C', validMin: null, validMax: null };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      fc.array(edit, { maxLength: 5 }),
      async (original, edits) => {
        const bytes = [...Buffer.from(original)];
        for (const [at, cut, added] of edits)
          bytes.splice(at % bytes.length, cut, ...Buffer.from(added));
        for (const kind of ['assets', 'sensors', 'readings']) {
          const job = { kind, sensor, now: Date.UTC(2027, 0) };
          const { read, refusal } = await answer({ file: Uint8Array.from(bytes), job });
          if (refusal) expect(refusal[0]).toBeOneOf([413, 422]);
          else
            expect([...(read.times ?? []), ...(read.values ?? [])].every(Number.isFinite)).toBe(
              true,
            );
        }
      },
    ),
    { seed: 8, numRuns: 400 },
  );
});
