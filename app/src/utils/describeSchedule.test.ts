import { describeNext } from './describeSchedule';
import { timeFormat } from './time';

test('a quarterly schedule whose asset is archived reads as paused, not as a count', () => {
  const schedule = { enabled: true, placeArchivedAt: 1, upcoming: [], every: 3, counted: 0 };
  expect(describeNext(schedule, timeFormat('UTC', 2))).toBe('Paused');
});
