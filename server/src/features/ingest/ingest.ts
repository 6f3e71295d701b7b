import { MAX_INGEST_READINGS } from '@domain/api/ingest';
import { memoize } from 'es-toolkit';
import { perServer } from '../../platform/per-server';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { CommitQueue } from './commit-queue';
import type { IngestResult, Sender } from './delivery';
import { refuseKey } from './identify-sender';
import { parseReading } from './parse-reading';
import { noteStrangers } from './strangers';

/** In readings. One organisation's flood leaves room for the others. */
const MOST_WAITING = { inOrganization: 100_000, inServer: 300_000 };
/** An open request holds about as much memory as this many readings. */
const REQUEST_WEIGHT = 20;

const backlogOf = perServer(services => ({
  weight: 0,
  ofOrganization: memoize((orgId: string) => ({
    weight: 0,
    queue: new CommitQueue(services, orgId),
  })),
}));

export function refuseWhenBusy(services: Services, orgId: string): void {
  const all = backlogOf(services);
  const own = all.ofOrganization(orgId);
  if (own.weight >= MOST_WAITING.inOrganization || all.weight >= MOST_WAITING.inServer) {
    throw new Refusal(
      503,
      'busy',
      'Too many readings are waiting to be written. Send these again.',
      {
        retryAfterSeconds: 2,
      },
    );
  }
}

export function refuseTooMany(sent: readonly unknown[]): void {
  if (sent.length > MAX_INGEST_READINGS) {
    const limit = MAX_INGEST_READINGS.toLocaleString('en');
    throw new Refusal(413, 'too_many_readings', `Send at most ${limit} readings at a time.`);
  }
}

/**
 * The one way in for live readings, each `{externalDeviceId, value, recordedAt?}` as it was sent.
 * Resolves once they are evaluated and on disk, with the alerts and orders that they cause.
 */
export async function ingest(
  services: Services,
  sender: Sender,
  sent: readonly unknown[],
): Promise<IngestResult> {
  const { orgId, keyId } = sender;
  refuseTooMany(sent);
  refuseWhenBusy(services, orgId);

  const all = backlogOf(services);
  const own = all.ofOrganization(orgId);
  const weight = sent.length + REQUEST_WEIGHT;
  all.weight += weight;
  own.weight += weight;
  try {
    const readings = sent.map(parseReading);
    const result = await own.queue.add({ keyId, readings });
    if (!result) throw refuseKey();
    const { rejected } = result;
    if (rejected.length > 0) noteStrangers(services, sender, { sent, readings }, rejected);
    return result;
  } finally {
    all.weight -= weight;
    own.weight -= weight;
  }
}
