import { HOUR } from '@domain/durations';
import { expect } from 'vitest';
import { move, test } from '../../../test/crew';

test('a 45-minute repair keeps its times when it is sent hours later', async ({
  server,
  crew: { tomas, orderFor },
}) => {
  const order = await orderFor(tomas);
  await server.pass(5 * HOUR);
  const startedAt = '2027-01-07T10:00:00.000Z';
  const completedAt = '2027-01-07T10:45:00.000Z';
  await move(tomas, order, 'open', 'in_progress', { deviceAt: startedAt });
  const { body } = await move(tomas, order, 'in_progress', 'completed', {
    deviceAt: completedAt,
  });
  expect(body).toMatchObject({ startedAt, completedAt, minutesWorked: 45 });
});
