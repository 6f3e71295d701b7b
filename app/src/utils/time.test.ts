import { HOUR, MINUTE, SECOND } from '@domain/durations';
import dayjs from 'dayjs';
import { formatAge, formatDuration, fromWallClock, timeFormat } from '.';

const at = Date.parse;
const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test('days are named by the site’s calendar, not the phone’s', () => {
  const auckland = timeFormat('Pacific/Auckland', at('2027-01-07T10:30Z'));

  expect(auckland.day(at('2027-01-07T10:59Z'))).toBe('Today');
  expect(auckland.day(at('2027-01-07T11:00Z'))).toBe('Tomorrow');
  expect(auckland.day(at('2027-01-06T10:59Z'), { midSentence: true })).toBe('yesterday');
  expect(auckland.day(at('2027-01-03T00:00Z'))).toBe('3 Jan');
  expect(auckland.day(at('2026-12-19T00:00Z'))).toBe('19 Dec 2026');
});

test('a time is labelled only when the phone’s clock reads differently', () => {
  const noon = at('2027-01-07T12:00Z');

  expect(timeFormat(phoneZone, noon).time(noon)).toMatch(/^\d\d:\d\d$/);
  expect(timeFormat('Australia/Eucla', noon).time(noon)).toBe('20:45 UTC+8:45');
  expect(timeFormat('Pacific/Marquesas', noon).time(noon)).toBe('02:30 UTC−9:30');
});

test('a zone that is newer than the phone goes by its older name, or else by UTC', () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (/Kyiv|Juarez/.test(options.timeZone)) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
  const noon = at('2027-01-07T12:00Z');

  expect(timeFormat('Europe/Kyiv', noon).time(noon)).toMatch(/^14:00/);
  expect(timeFormat('America/Ciudad_Juarez', noon).time(noon)).toMatch(/^12:00( UTC)?$/);
  oldPhone.mockRestore();
});

test.each([
  ['2027-07-01T00:00', '2027-07-01T04:00Z'],
  ['2027-03-14T02:30', '2027-03-14T07:30Z'],
  ['2027-03-14T09:00', '2027-03-14T13:00Z'],
  ['2027-11-07T01:30', '2027-11-07T05:30Z'],
])('%s on a New York clock is %s', (wall, instant) => {
  expect(fromWallClock(dayjs.utc(wall), 'America/New_York')).toBe(at(instant));
});

test('durations show their two largest units', () => {
  expect(formatDuration(2 * HOUR + 48 * MINUTE + 9 * SECOND)).toBe('2 h 48 min');
  expect(formatDuration(24 * HOUR + 5 * MINUTE)).toBe('1 day');
  expect(formatDuration(520 * SECOND, { seconds: true })).toBe('8 min 40 s');
  expect(formatDuration(0)).toBe('0 min');
  expect(formatAge(0, 90 * MINUTE)).toBe('1 h ago');
  expect(formatAge(5 * SECOND, 0)).toBe('just now');
});
