import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { lines, workbook } from '../../../../test/imports';
import { readLog } from './read-log';

const sensor = { timeZone: 'UTC', unit: '°C', validMin: null, validMax: null };

async function read(file, query = {}) {
  const log = await readLog(Buffer.from(file), { ...query, sensor, now: Date.UTC(2027, 0) });
  const readings = Array.from(
    log.times,
    (time, at) => `${new Date(time).toISOString().slice(0, 16)} ${log.values[at]}`,
  );
  return { ...log, ...log.details, readings };
}

const two = ['2026-03-14T13:00 4.5', '2026-03-14T13:30 -18'];

describe('the same two readings come from', () => {
  test.for([
    ['2026-03-14T14:00:00+01:00', '2026-03-14T13:30:00.000Z'],
    ['14/03/2026 13:00', '14/03/2026 13:30'],
    ['3/14/26 1:00:00 PM', '3/14/26 1:30:00\u202fp.m.'],
    ['14.03.2026 13:00', '14.03.2026 13:30'],
    ['2026/03/14 13:00', '2026/03/14 13:30'],
    ['14 Mar 2026 13:00', '"Sat, March 14, 2026 1:30 PM"'],
    ['46095.541667', '46095.5625'],
    ['1773493200', '1773495000000'],
  ])('times such as %s', async ([first, second]) => {
    expect((await read(lines('Time,Value', `${first},4.5`, `${second},-18`))).readings).toEqual(
      two,
    );
  });

  const [early, late] = ['2026-03-14 13:00', '2026-03-14 13:30'];
  test.for(
    Object.entries({
      'decimal commas': ['Zeit;Wert', `${early};4,5`, `${late};−18,0`],
      'exponents and full-width digits': ['Time,Value', `${early},4.5E+00`, `${late},-１８`],
      'no headings': [`${early},4.5`, `${late},-18`],
      'headings in any language': ['Czas;Wartość', `${early};4.5`, `${late};-18`],
      'the newest first': ['Value,Time', `-18,${late}`, `4.5,${early}`],
      'date and time apart': [
        'Index,Date,Time,Elapsed,Reading °C,Event',
        '1,14/03/2026,1:00 PM,0:00:00,4.5,Start',
        '2,14/03/2026,1:30 PM,0:30:00,-18',
      ],
      'a column of units': [
        'Part Number: X1',
        `Mission Start: ${early}`,
        '',
        'Date/Time,Unit,Value',
        `${early},C,4.5`,
        `${late},C,-18`,
      ],
      'units after the values': [
        ',Time,1',
        'S/N,,612345',
        'Property,,Temperature',
        `1,${early},4.500 °C`,
        `2,${late},-18.000 °C`,
      ],
      'several rows of headings': [
        'TOA5,Roof,CR300,1021',
        'TIMESTAMP,RECORD,AirT',
        'TS,RN,Deg C',
        ',,Avg',
        `${early},0,4.5`,
        `${late},1,-18`,
      ],
      'a summary above': [
        'Statistic,Time,Value',
        'Highest,2026-03-01 08:00,9',
        '',
        'No.,Time,Temperature°C',
        `1,${early},4.5`,
        `2,${late},-18`,
      ],
      'totals below': ['Time,Value', `${early},4.5`, `${late},-18`, ',', 'Total,-13.5'],
      'headings on every page': [
        'Time,Value',
        `${early},4.5`,
        'Page break',
        'Time,Value',
        `${late},-18`,
      ],
      'gaps in words': [
        'Time,Value',
        `${early},4.5`,
        ...['n/a', 'NaN', '#DIV/0!', '--'].map(gap => `${late},${gap}`),
        `${late},-18`,
      ],
      'a zone above the table': [
        'Time zone:,UTC-05:00',
        'Time,Value',
        '2026-03-14 08:00,4.5',
        '2026-03-14 08:30,-18',
      ],
    }),
  )('a file with %s', async ([, rows]) => {
    const { readings, errors, questions, unitMismatch } = await read(lines(...rows));
    expect({ readings, errors, questions, unitMismatch }).toEqual({
      readings: two,
      errors: [],
      questions: {},
      unitMismatch: null,
    });
  });

  test("a workbook's own dates", async () => {
    const at = time => new Date(`${time}Z`);
    const day = at('2026-03-14T00:00');
    const file = await workbook({
      Whole: [
        ['Time', 'Value'],
        [at('2026-03-14T13:00'), 4.5],
        [at('2026-03-14T13:30'), -18],
      ],
      Apart: [
        ['Date', 'Time', 'Value'],
        [day, at('1899-12-30T13:00'), 4.5],
        [day, at('1899-12-30T13:30'), -18],
      ],
    });
    for (const sheet of ['Whole', 'Apart'])
      expect((await read(file, { sheet })).readings).toEqual(two);
  });
});

test.for([
  [['Time,Value', '01/02/2026 10:00,4'], { dateOrder: 'mdy' }, '2026-01-02T10:00 4'],
  [['Time,Value', '20-07-23 10:00,4'], { dateOrder: 'ymd' }, '2020-07-23T10:00 4'],
  [['Time,Air,Air 2', '2026-01-02 10:00,4,5'], { column: 'air' }, '2026-01-02T10:00 4'],
  [['Time\tValue', '2026-01-02 10:00\t1,015'], { decimalMark: 'point' }, '2026-01-02T10:00 1015'],
])('%j is not read until told %j', async ([rows, answer, reading]) => {
  const unanswered = await read(lines(...rows));
  expect([Object.keys(unanswered.questions), unanswered.readings]).toEqual([
    Object.keys(answer),
    [],
  ]);
  expect((await read(lines(...rows), answer)).readings).toEqual([reading]);
});

test.for(['1.015,"22,5"', '"1,015",22.5'])(
  'in %s, the neighbour settles the decimal mark',
  async cells => {
    const file = lines('Time,Pressure,Air', `2026-03-14 13:00,${cells}`);
    expect((await read(file, { column: 'Pressure' })).readings).toEqual(['2026-03-14T13:00 1015']);
  },
);

test('a pattern in the heading settles the date order', async () => {
  expect((await read(lines('Time (dd/mm/yyyy),Value', '01/02/2026 10:00,4'))).readings).toEqual([
    '2026-02-01T10:00 4',
  ]);
});

test.for([
  ['2026-02-30 10:00,4', 'is not a date'],
  ['2026-03-14 25:00,4', 'is not a date and time'],
  [',4', 'no time'],
  ['1970-01-01 00:00,4', 'before 2000'],
  ['2026-03-14 10:00,about 4', 'is not a number'],
  ['2026-03-14 10:00,40 °F', 'is not a number'],
  ['2026-03-14 10:00,4,5', 'decimal comma'],
])('the row "%s" is a mistake wherever it stands', async ([bad, words]) => {
  const good = ['2026-03-14 09:00,4', '2026-03-14 11:00,4'];
  for (const place of [0, 1, 2]) {
    const { errors } = await read(lines('Time,Value', ...good.toSpliced(place, 0, bad)));
    expect(errors).toEqual([{ row: place + 2, message: expect.stringContaining(words) }]);
  }
});

test("two sensors' readings are not mixed", async () => {
  const file = lines('Time,Sensor ID,Value', '2026-03-14 09:00,a,4', '2026-03-14 09:01,b,-18');
  expect((await read(file)).errors).toMatchObject([{ row: 3 }]);
});

test.for([
  ['two sensors', (time, n) => `${time(n >> 1)},${n % 2 ? 'Freezer,-18' : 'Fridge,4'}`],
  ['the time of its export first', (time, n) => `${time(59)},${time(n)},${n}`],
])('a file with %s does not lose readings as duplicates', async ([, write]) => {
  const time = minute => new Date(Date.UTC(2026, 2, 14, 9, minute)).toISOString();
  const { errors } = await read(lines('Time,Of,Value', ...range(50).map(n => write(time, n))));
  expect(errors).toEqual([{ row: 3, message: expect.stringContaining('the time of row 2') }]);
});

test.for([
  ['Time,Fridge,Time,Freezer', '2026-03-14 13:00,4.5,2026-03-20 09:00,-18'],
  ['Date,Morning,Fridge,Evening,Freezer', '2026-03-14,13:00,4.5,17:00,-18'],
])("in %s, the second value does not take the first one's time", async rows => {
  expect((await read(lines(...rows), { column: 'Fridge' })).readings).toEqual([two[0]]);
  expect((await read(lines(...rows), { column: 'Freezer' })).errors).toEqual([
    { row: 2, message: expect.stringContaining('second time') },
  ]);
});

test('a column of AM and PM counts, unless it may hold rounds or initials', async () => {
  const hoursOf = async (...cells) => {
    const file = lines('Date,Time,,Value', ...cells.map(pair => `2026-03-14,${pair},4`));
    return (await read(file)).readings.map(reading => reading.slice(11, 16)).join(' ');
  };
  expect(await hoursOf('12:10,AM', '8:00,AM', '12:10,PM', '5:00,pm')).toBe(
    '00:10 08:00 12:10 17:00',
  );
  expect(await hoursOf('12:10,AM', '17:00,PM')).toBe('12:10 17:00');
  expect(await hoursOf('8:00,PM', '9:00,PM')).toBe('08:00 09:00');
});

test('a workbook whose spreadsheet swapped days and months is refused', async () => {
  const withDate = date =>
    workbook({
      Log: [
        ['Time', 'Value'],
        [new Date(date), 4],
        ['14/03/2026 10:00', 5],
      ],
    });
  expect((await read(await withDate('2026-12-03T10:00Z'))).errors).toEqual([
    { row: 2, message: expect.stringContaining('swapped') },
  ]);
  expect((await read(await withDate('2026-03-13T10:00Z'))).readings).toHaveLength(2);
});

test.for([
  ['8,9,60,5', 1],
  ['8,9,OK', 1],
  ['8.9,60,1015,Door open', 0],
])('the cells %s under two headings make %i mistakes', async ([cells, count]) => {
  const { errors } = await read(lines('Time,Air,Other', `2026-03-14 13:00,${cells}`));
  expect(errors).toHaveLength(count);
});

test('a short row of units does not make whole numbers look split', async () => {
  const file = lines('TIMESTAMP,RECORD,Air,Damp', 'TS,RN', '2026-03-14 13:30,0,-18,60');
  expect((await read(file, { column: 'Air' })).readings).toEqual([two[1]]);
});

test('readings do not collapse onto midnight when their times are not understood', async () => {
  const file = lines('Date,Time,Value', '2026-03-14,09h00,4', '2026-03-14,09h30,5');
  expect((await read(file)).errors).toMatchObject([{ row: 3 }]);
});

describe('across a clock change', () => {
  const timeZone = 'Europe/Berlin';
  const hoursOf = async (day, times, query = { timeZone }) => {
    const { readings, errors } = await read(
      lines('Time,Value', ...times.map(time => `${day} ${time},4`)),
      query,
    );
    return errors[0]?.message ?? readings.map(reading => reading.slice(11, 16)).join(' ');
  };

  test('the repeated hour keeps both its passes', async () => {
    const times = ['01:30', '02:00', '02:30', '02:00', '02:30', '03:00'];
    for (const inOrder of [times, times.toReversed()]) {
      expect(await hoursOf('2026-10-25', inOrder)).toBe('23:30 00:00 00:30 01:00 01:30 02:00');
    }
    expect(await hoursOf('2026-10-25', ['01:00', '02:00', '02:00', '03:00'])).toBe(
      '23:00 00:00 01:00 02:00',
    );
  });

  test('a logger that ignores summer time needs its offset', async () => {
    const times = ['01:30', '02:30', '03:30'];
    expect(await hoursOf('2026-03-29', times)).toContain('skipped this time');
    expect(await hoursOf('2026-03-29', times, { timeZone: 'UTC+1' })).toBe('00:30 01:30 02:30');
  });
});

test('another unit is reported, and Fahrenheit is converted on request', async () => {
  const file = heading => lines(`Time,${heading}`, '2026-03-14 13:00,40.1');
  expect((await read(file('Pressure (kPa)'))).unitMismatch).toEqual({
    file: 'kPa',
    sensor: '°C',
    canConvert: false,
  });
  expect(await read(file('Temperature_Fahrenheit'), { convert: true })).toMatchObject({
    unitMismatch: { file: '°F', canConvert: true },
    readings: [two[0]],
  });
});

test.for([
  ['Time,Kühlraum °F', '2026-03-14 13:00,40.1'],
  ['Time,Value', '2026-03-14 13:00,40.1 °F'],
  ['Time,Value,Unit', '2026-03-14 13:00,40.1,°F'],
])('a logger that writes "%s" in Latin-1 has its unit understood', async rows => {
  expect(await read(Buffer.from(lines(...rows), 'latin1'), { convert: true })).toMatchObject({
    unitMismatch: { file: '°F', canConvert: true },
    readings: [two[0]],
  });
});

test.for([
  ['Time,TempF', '40.1'],
  ['Time,Temp. F', '40.1'],
  ['Time,"Temp, *F"', '40.1'],
  ['Time,Temp,Temp Unit', '40.1,F'],
  ['Time,Temp,UOM', '40.1,F'],
  ['Unit: °F\nTime,Temp', '40.1'],
  ['Temperature Units,Fahrenheit\nTime,Temp', '40.1'],
  ['Unit:,°C\nTime,Temp (°F)', '40.1'],
  ['Time,Damp,Unit,Temp,Unit', '45,%RH,40.1,DEGREE F'],
])('%s with %s is in Fahrenheit', async ([headings, cells]) => {
  const file = lines(headings, `2026-03-14 13:00,${cells}`);
  expect((await read(file, { column: 'Temp', convert: true })).readings).toEqual([two[0]]);
});

test('a line that names unit F of the plant is not about Fahrenheit', async () => {
  const file = lines('Unit: F', 'Time,Temp', '2026-03-14 13:00,4.5');
  expect((await read(file, { convert: true })).readings).toEqual([two[0]]);
});

test('elapsed time is not taken for the time of day', async () => {
  const file = lines(
    'Date,Elapsed Time,Time,Value',
    '2026-03-14,0:00:00,13:00,4.5',
    '2026-03-14,0:30:00,13:30,-18',
  );
  expect((await read(file)).readings).toEqual(two);
});

test('readings from two places are not mixed', async () => {
  const file = lines(
    'Time,Location,Value',
    '2026-03-14 13:00,Fridge,4',
    '2026-03-14 13:01,Freezer,-18',
  );
  expect((await read(file)).errors).toMatchObject([{ row: 3 }]);
});

test('a unit that changes on the way is a mistake', async () => {
  const file = lines('Time,Ch1_Value,Ch1_Unit', '2026-03-14 09:00,4,C', '2026-03-14 09:01,39,F');
  expect((await read(file)).errors).toMatchObject([{ row: 3 }]);
});

test.for([
  ['GMT/BST', '12:00'],
  ['GMT Standard Time', '12:00'],
  ['UTC−05:00', '18:00'],
  ['UTC+5.5', '07:30'],
  ['UTC+5.30', '07:30'],
  ['GMT+5.75', '07:15'],
  ['GMT', '13:00'],
])('in a London summer, 13:00 under the heading %s is %s UTC', async ([zone, time]) => {
  const file = lines(`Date-Time (${zone}),Value`, '2026-07-01 13:00,4');
  const { readings } = await read(file, { timeZone: 'Europe/London' });
  expect(readings).toEqual([`2026-07-01T${time} 4`]);
});

test('an offset with no sign is not taken for UTC', async () => {
  const file = lines('Time GMT 01:00,Value', '2026-03-14 14:00,4.5');
  expect(await read(file, { timeZone: 'UTC+1' })).toMatchObject({
    timeZone: 'UTC+1',
    readings: [two[0]],
  });
});

test('an offset of zero needs no sign', async () => {
  const file = lines('Time GMT 00:00,Value', '2026-03-14 13:00,4.5');
  expect(await read(file, { timeZone: 'UTC+1' })).toMatchObject({ readings: [two[0]] });
});

test('a dash in the row of units is no unit', async () => {
  expect((await read(lines('Time,Value', ',-', '2026-03-14 13:00,4.5'))).unitMismatch).toBeNull();
});
