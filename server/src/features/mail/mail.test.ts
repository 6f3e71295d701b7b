import { DAY, MINUTE, SECOND } from '@domain/durations';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { changeOrganization } from '../../platform/scope';
import { openServices } from '../../platform/services';
import { deliverMail } from './deliver-mail';
import { queueMail } from './queue-mail';

const mailTo = (name, fields) => ({
  to: `${name}@quay.example`,
  subject: name,
  paragraphs: ['Hello'],
  ...fields,
});
const crowd = count => range(count).map(n => mailTo(`person-${n}`));
const subjects = server => server.mail.inbox.map(mail => mail.subject);
const waiting = server => server.services.store.read.selectFrom('outbox').selectAll().execute();
const smtpReply = responseCode => Object.assign(new Error('No'), { responseCode });

function queue(org, ...mails) {
  return changeOrganization(org.server.services, org.id, async change => {
    for (const mail of mails) await queueMail(change, mail);
  });
}

/** Leaves every send hanging until `release` is called. */
function stallSmtp(server) {
  const stall = { recipients: [] };
  const released = new Promise(resolve => (stall.release = resolve));
  server.mail.vetRecipient = address => {
    stall.recipients.push(address);
    return released;
  };
  return stall;
}

test("a mail has a text and an HTML part, and users' words stay words in both", async ({
  server,
  org,
}) => {
  const words = '<b onclick="x()">Fish & chips</b>';
  await queue(org, {
    to: 'nora@quay.example',
    subject: `${words}\r\nBcc: else@quay.example`,
    paragraphs: [words],
    facts: [[words, words]],
    link: { label: words, url: 'https://quay.example/open/join?a="b' },
    footnote: words,
  });
  await server.pass();

  const [mail] = server.mail.inbox;
  expect(mail.to).toEqual(['nora@quay.example']);
  expect(mail.subject).toBe(`${words} Bcc: else@quay.example`);
  expect(mail.text).toContain(`${words}: ${words}`);
  expect(mail.html).toContain('&lt;b onclick=&quot;x()&quot;&gt;Fish &amp; chips');
  expect(mail.html).toContain('href="https://quay.example/open/join?a=&quot;b"');
  expect(mail.html).not.toContain('<b onclick');
  expect(await waiting(server)).toEqual([]);
});

test('a change that fails sends no mail', async ({ server, org }) => {
  const failing = changeOrganization(server.services, org.id, async change => {
    await queueMail(change, mailTo('nora'));
    throw new Error('Undone');
  });
  await expect(failing).rejects.toThrow('Undone');
  await server.pass();
  expect(subjects(server)).toEqual([]);
});

test('mail outlasts an outage and a restart, and alerts then go first', async ({ server, org }) => {
  server.mail.isDown = true;
  await queue(org, ...crowd(4), mailTo('alert', { isAlert: true }));
  await server.pass();
  await server.restart();
  await server.pass(10 * MINUTE);
  expect(subjects(server)).toEqual([]);

  server.mail.isDown = false;
  await server.pass(MINUTE);
  expect(subjects(server)).toHaveLength(5);
  expect(subjects(server)[0]).toBe('alert');
});

test('a mail server that is down is not tried once for every waiting mail', async ({
  server,
  org,
}) => {
  server.mail.isDown = true;
  await queue(org, ...crowd(30));
  await server.pass();
  expect((await waiting(server)).filter(mail => mail.failures > 0)).toHaveLength(3);
});

test('an alert overtakes a queue that is already being sent', async ({ server, org }) => {
  const stall = stallSmtp(server);
  await queue(org, ...crowd(9));
  const delivering = server.pass();
  await expect.poll(() => stall.recipients, { timeout: 10 * SECOND }).toHaveLength(3);

  // This write would never end if a transaction were open across SMTP.
  await queue(org, mailTo('alert', { isAlert: true }));
  stall.release();
  await delivering;
  expect(subjects(server).indexOf('alert')).toBe(3);
});

test("one person's mails arrive in the order that they were written", async ({ server, org }) => {
  const written = ['first', 'second', 'third'];
  await queue(org, ...written.map(subject => mailTo('nora', { subject })));
  await server.pass();
  expect(subjects(server)).toEqual(written);
});

test('two processes send each mail once between them', async ({ server, org }) => {
  const { settings, log, clock } = server.services;
  const second = await openServices(settings, log, clock);
  await queue(org, ...crowd(12));
  await Promise.all([deliverMail.run(server.services), deliverMail.run(second)]);
  await second.store.close();
  expect(subjects(server).sort()).toEqual(
    crowd(12)
      .map(mail => mail.subject)
      .sort(),
  );
});

test('a mail whose sender went silent is taken over when its lease ends', async ({
  server,
  org,
}) => {
  await queue(org, mailTo('nora'));
  await new Promise(claimed => {
    const mailer = { send: () => new Promise(() => claimed()) };
    deliverMail.run({ ...server.services, mailer });
  });
  await server.pass(MINUTE);
  expect(subjects(server)).toEqual([]);
  await server.pass(MINUTE);
  expect(subjects(server)).toEqual(['nora']);
});

test('a deferred mail is tried after ever longer waits, and holds up no other', async ({
  server,
  org,
}) => {
  const start = server.clock.now();
  const triedAfter = [];
  server.mail.vetRecipient = async address => {
    if (address !== 'full@quay.example') return;
    if (triedAfter.push((server.clock.now() - start) / SECOND) < 4) throw smtpReply(452);
  };
  await queue(org, mailTo('full'), ...crowd(4));
  await server.pass();
  expect(subjects(server)).toHaveLength(4);

  for (let step = 0; step < 8; step++) await server.pass(5 * SECOND);
  expect(triedAfter).toEqual([0, 5, 15, 35]);
  expect(subjects(server)).toContain('full');
});

test('an address that is turned away is not tried once for each of its mails', async ({
  server,
  org,
}) => {
  let tries = 0;
  server.mail.vetRecipient = async () => {
    if (++tries <= 2) throw smtpReply(452);
  };
  const written = ['first', 'second', 'third'];
  await queue(org, ...written.map(subject => mailTo('full', { subject })));
  await server.pass();
  await server.pass(5 * SECOND);
  expect(tries).toBe(2);
  await server.pass(10 * SECOND);
  expect(subjects(server)).toEqual(written);
});

test('a mail that is refused for good is logged and dropped', async ({ server, org, logLines }) => {
  server.mail.vetRecipient = () => Promise.reject(smtpReply(550));
  await queue(org, mailTo('nobody'));
  await server.pass();
  expect(await waiting(server)).toEqual([]);
  expect(logLines.join()).toContain('nobody@quay.example');
});

test.for([
  [530, 'Authentication required'],
  [554, '5.7.1 Relay access denied'],
  [550, 'relay not permitted'],
  [504, '5.5.2 Sender address rejected: need fully-qualified address'],
  [550, '5.4.5 Daily sending limit exceeded'],
  [554, 'Message rejected: the From address is not verified', 'vetMessage'],
])('mail outlasts "%i %s", which a host can mend', async (reply, { server, org }) => {
  const [code, message, vet = 'vetRecipient'] = reply;
  server.mail[vet] = () => Promise.reject(Object.assign(smtpReply(code), { message }));
  await queue(org, mailTo('nora'));
  await server.pass();
  server.mail[vet] = () => Promise.resolve();
  await server.pass(5 * SECOND);
  expect(subjects(server)).toEqual(['nora']);
});

test('the outbox keeps nothing without SMTP, and nothing for over a week', async ({
  server,
  org,
}) => {
  await queue(org, mailTo('before'));
  await server.restart({ smtpUrl: undefined });
  await queue(org, mailTo('after'));
  await server.pass(6 * DAY);
  expect(await waiting(server)).toMatchObject([{ subject: 'before' }]);
  await server.pass(2 * DAY);
  expect(await waiting(server)).toEqual([]);
});

test('waiting mail is dropped when its invitation is revoked or its member deactivated', async ({
  server,
  org,
}) => {
  const { id: teamId } = await org.addTeam();
  const tomas = await org.addMember('technician', { teamIds: [teamId] });
  await org.addOrder({ teamId, assigneeId: tomas.id, priority: 'urgent' });
  const invite = email => org.admin.create('/invitations', { email, role: 'technician' });
  const mistyped = await invite('bae@quay.example');
  await invite('bea@quay.example');

  await org.admin.create(`/invitations/${mistyped.id}/revoke`);
  await org.admin.create(`/members/${tomas.id}/deactivate`);
  await server.pass();
  expect(server.mail.inbox.flatMap(mail => mail.to)).toEqual(['bea@quay.example']);
});
