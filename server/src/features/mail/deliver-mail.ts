import { DAY, HOUR, MINUTE, SECOND } from '@domain/durations';
import { pick, uniqBy } from 'es-toolkit';
import type { Mailer } from '../../platform/mailer';
import type { Services } from '../../platform/services';
import type { Timer } from '../../platform/timers';
import type { Db, Row } from '../../store/db';
import {
  deleteMail,
  deleteMailQueuedBefore,
  postponeDueMail,
  postponeMail,
  postponeMailTo,
  selectDueMail,
} from '../../store/queries/outbox';
import { classifySmtpFailure } from './smtp-failure';

type QueuedMail = Row<'outbox'>;

const OUTBOX_LOCK = 'outbox';
/** Microsoft 365 allows a sender no more connections than this. */
const MOST_AT_ONCE = 3;
const LOOK_AHEAD = 20;
/** Longer than a send can take. If the process dies, this is how long its mail waits. */
const LEASE = 2 * MINUTE;
/** So that a long queue does not hold up a shutdown. */
const LONGEST_RUN = 5 * SECOND;
const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = { outage: MINUTE, deferred: 5 * MINUTE, unreachable: 5 * MINUTE };
const LONGEST_WAIT = 7 * DAY;

/** Alerts alone while any is due, and one mail a person, so that theirs arrive in order. */
async function selectRound(db: Db, now: number): Promise<QueuedMail[]> {
  const alerts = await selectDueMail(db, 1, now, LOOK_AHEAD);
  const due = alerts.length > 0 ? alerts : await selectDueMail(db, 0, now, LOOK_AHEAD);
  return uniqBy(due, mail => mail.to).slice(0, MOST_AT_ONCE);
}

async function claimRound({ store, clock }: Services): Promise<QueuedMail[]> {
  // An idle outbox costs a read, and takes no turn from the writers.
  if ((await selectRound(store.read, clock.now())).length === 0) return [];
  return store.write(OUTBOX_LOCK, async db => {
    const now = clock.now();
    const round = await selectRound(db, now);
    const sequences = round.map(mail => mail.sequence);
    await postponeMail(db, sequences, { dueAt: now + LEASE });
    return round;
  });
}

function retryLater(
  { store, clock }: Services,
  { sequence, to, failures }: QueuedMail,
  failure: keyof typeof LONGEST_RETRY,
): Promise<void> {
  return store.write(OUTBOX_LOCK, async db => {
    const now = clock.now();
    const dueAt = now + Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY[failure]);
    await postponeMail(db, [sequence], { dueAt, failures: failures + 1 });
    // The rest wait only briefly, in case this one mail is what breaks the connection.
    if (failure === 'outage') await postponeDueMail(db, now, now + FIRST_RETRY);
    // A week of one person's alerts, each tried in turn, would leave no time for newer ones.
    if (failure === 'unreachable') await postponeMailTo(db, to, dueAt);
  });
}

async function send(services: Services, mailer: Mailer, mail: QueuedMail): Promise<void> {
  try {
    await mailer.send(pick(mail, ['to', 'subject', 'text', 'html']));
  } catch (error) {
    const failure = classifySmtpFailure(error);
    const facts = { to: mail.to, reason: String(error) };
    if (failure !== 'refused') {
      services.log.warn(facts, 'A mail could not be sent, and will be tried again');
      return retryLater(services, mail, failure);
    }
    services.log.error(facts, 'The mail server refused a mail for good');
  }
  await services.store.write(OUTBOX_LOCK, db => deleteMail(db, mail.sequence));
}

/** No transaction is open while SMTP is spoken, so a slow mail server delays nothing else. */
export const deliverMail: Timer = {
  name: 'deliver mail',
  every: SECOND,
  async run(services) {
    const { mailer, clock } = services;
    const endsAt = clock.now() + LONGEST_RUN;
    while (mailer && clock.now() < endsAt) {
      const round = await claimRound(services);
      if (round.length === 0) return;
      await Promise.all(round.map(mail => send(services, mailer, mail)));
    }
  },
};

export const dropStaleMail: Timer = {
  name: 'drop stale mail',
  every: HOUR,
  async run({ store, clock, log }) {
    const count = await store.write(OUTBOX_LOCK, db =>
      deleteMailQueuedBefore(db, clock.now() - LONGEST_WAIT),
    );
    if (count > 0) log.error({ count }, 'Mail that could not be sent for a week was dropped');
  },
};
