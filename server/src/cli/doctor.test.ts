import { expect } from 'vitest';
import { test } from '../../test/fixtures';

test('a sound installation passes, and can send a test message', async ({
  server,
  installation,
}) => {
  await installation.serve();
  const { exitCode, stdout } = await installation.run(['doctor', '--send-to', 'me@plant.example'], {
    SMTP_URL: server.mail.url,
  });
  expect(stdout).toMatch(/Database +ok[^]*Disk +ok[^]*Mail +ok/);
  expect(exitCode).toBe(0);
  expect(server.mail.sentTo('me@plant.example')).toHaveLength(1);
});

test('a mail server that is down fails, and open sign-up is pointed out', async ({
  server,
  installation,
}) => {
  server.mail.isDown = true;
  const { exitCode, stdout } = await installation.run(['doctor'], {
    SMTP_URL: server.mail.url,
    PUBLIC_URL: 'https://plant.example',
  });
  expect(stdout).toMatch(/SIGNUP=invite-only[^]*Mail +FAILED.*SMTP_URL/);
  expect(exitCode).toBe(1);
});
