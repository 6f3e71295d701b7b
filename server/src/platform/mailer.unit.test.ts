import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { createMailer } from './mailer';

test('a relay on this machine takes mail under its self-signed certificate', async ({
  onTestFinished,
}) => {
  const sessions = [];
  const relay = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { secure }, done) {
      sessions.push({ secure });
      stream.on('end', done).resume();
    },
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => relay.close());

  const mailer = createMailer(`smtp://127.0.0.1:${relay.server.address().port}`, 'a@quay.example');
  await mailer.send({ to: 'nora@quay.example', subject: 'Hello', text: 'Hello' });
  expect(sessions).toEqual([{ secure: true }]);
});
