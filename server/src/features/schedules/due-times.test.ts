import { afterEach, beforeEach, describe, expect, vi } from 'vitest';
import { test } from '../../../test/fixtures';
import { passUntil, plan } from '../../../test/planning';

async function planAt(org, timeZone, fields) {
  const site = await org.addSite({ timeZone });
  const asset = await org.addAsset({ siteId: site.id });
  return plan(org, { assetId: asset.id, ...fields });
}

describe.for([
  ['UTC', 0],
  ['Pacific/Chatham', -825],
])('with the process in %s', ([processZone, offset]) => {
  beforeEach(() => {
    vi.stubEnv('TZ', processZone);
    expect(new Date('2027-01-07').getTimezoneOffset()).toBe(offset);
  });
  afterEach(() => vi.unstubAllEnvs());

  test("due times keep the site's day and hour through short months and clock changes", async ({
    org,
  }) => {
    const times = async (zone, unit, firstDueAt, count, every = 1) =>
      (await planAt(org, zone, { unit, every, firstDueAt })).next(count);

    expect(await times('Europe/Dublin', 'month', '2027-01-31T09:00:00Z', 4)).toEqual([
      '2027-01-31T09:00',
      '2027-02-28T09:00',
      '2027-03-31T08:00',
      '2027-04-30T08:00',
    ]);
    // The 1st at 07:00 in Auckland is still the month before in UTC.
    expect(await times('Pacific/Auckland', 'month', '2027-03-01T07:00:00+13:00', 3)).toEqual([
      '2027-02-28T18:00',
      '2027-03-31T18:00',
      '2027-04-30T19:00',
    ]);
    expect(await times('UTC', 'year', '2028-02-29T09:00:00Z', 3, 2)).toEqual([
      '2028-02-29T09:00',
      '2030-02-28T09:00',
      '2032-02-29T09:00',
    ]);
    // New York has no 02:30 on 14 March, and 01:30 twice on 7 November.
    expect(await times('America/New_York', 'day', '2027-03-13T02:30:00-05:00', 3)).toEqual([
      '2027-03-13T07:30',
      '2027-03-14T07:30',
      '2027-03-15T06:30',
    ]);
    expect(await times('America/New_York', 'day', '2027-11-06T01:30:00-04:00', 3)).toEqual([
      '2027-11-06T05:30',
      '2027-11-07T05:30',
      '2027-11-08T06:30',
    ]);
  });

  test("an order opens its lead time ahead, by the site's clock", async ({ server, org }) => {
    const schedule = await planAt(org, 'Europe/Dublin', {
      unit: 'month',
      firstDueAt: '2027-03-31T09:00:00+01:00',
      leadDays: 7,
    });
    await passUntil(server, '2027-03-24T08:59');
    expect(await schedule.opened()).toEqual([]);
    await passUntil(server, '2027-03-24T09:00');
    expect(await schedule.opened()).toEqual(['2027-03-31T08:00']);
  });

  test("a completion counts from the site's day, and keeps the planned hour", async ({
    server,
    org,
  }) => {
    const schedule = await planAt(org, 'America/New_York', {
      basis: 'completion',
      every: 3,
      unit: 'month',
      firstDueAt: '2027-01-11T08:00:00-05:00',
    });
    await passUntil(server, '2027-01-14T02:00');
    await schedule.finish();
    expect(await schedule.next(2)).toEqual(['2027-04-13T12:00', '2027-07-13T12:00']);
  });
});

test("with no asset, times are the chosen site's or else the organisation's", async ({ org }) => {
  await org.admin.patch(`/organizations/${org.id}`, { timeZone: 'Europe/Athens' });
  const site = await org.addSite({ timeZone: 'Asia/Tokyo' });
  expect(await plan(org, { siteId: site.id })).toMatchObject({ timeZone: 'Asia/Tokyo' });
  expect(await plan(org)).toMatchObject({ timeZone: 'Europe/Athens', siteId: null });
});
