import { DAY, MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';
import { listed, refusedFields } from '../../../test/replies';

/** The last 24 hours, which are minutes 0 to 1440 of a timeline. */
async function chartOf(plant, line, sensorFields = {}) {
  const probe = await plant.addProbe({ offlineAfterMinutes: 15, ...sensorFields });
  await probe.send(line);
  const { body } = await plant.technician.get(`/sensors/${probe.id}/readings?points=40`);
  const minute = time => (Date.parse(time) - plant.origin) / MINUTE;
  return { ...body, gaps: body.gaps.map(({ from, to }) => `${minute(from)}..${minute(to)}`) };
}

test('readings come oldest first and paged, for the last day unless a period is named', async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe();
  const path = `/sensors/${probe.id}/readings`;
  const values = query => listed(org.admin, `${path}?${query}`, 'value');
  expect([await values(''), await values('points=10')]).toEqual([[], []]);

  await probe.post([
    ...timeline('1 2', plant.origin - 90 * DAY),
    ...timeline('-1:3 4 5 1442:6', plant.origin),
  ]);
  const at = minute => new Date(plant.origin + minute * MINUTE).toISOString();
  expect(await values('')).toEqual([4, 5, 6]);
  expect(await values('hours=1')).toEqual([6]);
  expect(await values('since=2020-01-01T00:00:00Z&limit=1')).toEqual([1, 2, 3, 4, 5, 6]);
  expect(await values(`since=${at(-1)}&until=${at(0)}`)).toEqual([3, 4]);

  for (const bad of [
    'cursor=x',
    'limit=10001',
    'points=1',
    'since=today',
    `until=${at(0)}&since=${at(1)}`,
  ]) {
    expect(await refusedFields(org.admin.get(`${path}?${bad}`))).toEqual([bad.split('=')[0]]);
  }
});

test('thinning keeps a one-reading spike and dip, and sums up every reading', async ({ plant }) => {
  const chart = await chartOf(plant, '4x500 31 -23 4x939');
  expect(chart.items.length).toBeLessThanOrEqual(40);
  expect(chart.items.map(({ value }) => value).filter(value => value !== 4)).toEqual([31, -23]);
  expect(chart.summary).toEqual({
    count: 1441,
    lowest: -23,
    average: expect.closeTo(4),
    highest: 31,
  });
  expect(chart.gaps).toEqual([]);
});

test('a silence is a gap, at either end of the period too', async ({ plant }) => {
  expect((await chartOf(plant, '-50:4 100:4x101 400:4x601')).gaps).toEqual([
    '0..100',
    '200..400',
    '1000..1440',
  ]);
  expect((await chartOf(plant, '-50:4')).gaps).toEqual(['0..1440']);
});

test("a slow sensor's usual wait is no gap, and a sensor that reports on change has none", async ({
  plant,
}) => {
  expect((await chartOf(plant, '840:4 900:4 960:4 1320:4 1380:4')).gaps).toEqual(['960..1320']);
  expect(await chartOf(plant, '-9000:0 700:1', { reportsOnChange: true })).toMatchObject({
    gaps: [],
    previous: { value: 0 },
    items: [{ value: 1 }],
  });
});
