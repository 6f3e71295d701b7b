import { MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { withBearer } from '../../../../dev/rig/api-client';
import { test } from '../../../test/fixtures';

const metricsToken = 'a-token-for-prometheus';

test('metrics are off until a token is set, and then answer only its bearer', async ({
  server,
  org,
}) => {
  const prometheus = withBearer(server.url, metricsToken);
  expect((await prometheus.get('/metrics')).status).toBe(404);

  await server.restart({ metricsToken });
  expect((await server.anonymous.get('/metrics')).status).toBe(401);
  expect((await org.admin.get('/metrics')).status).toBe(401);

  const team = await org.addTeam();
  await org.admin.get(`/teams/${team.id}`);
  await org.admin.create('/invitations', { email: 'nora@plant.example', role: 'manager' });
  server.clock.advance(2 * MINUTE);
  const { body } = await prometheus.get('/metrics');
  expect(body).toContain('_seconds_count{method="GET",route="/teams/:id",status="200"} 1\n');
  expect(body).toContain('wrenchline_mail_wait_seconds 120\n');
  expect(body).toContain('wrenchline_active_alerts 0\n');
});
