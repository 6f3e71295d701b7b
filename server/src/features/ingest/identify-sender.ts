import { LRUCache } from 'lru-cache';
import { perServer } from '../../platform/per-server';
import { type Refusal, unauthenticated } from '../../platform/refusal';
import { hashSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { findValidIngestKey } from '../../store/queries/ingest-keys';
import type { Sender } from './delivery';

const knownSenders = perServer(() => new LRUCache<string, Sender>({ max: 10_000 }));

export function refuseKey(): Refusal {
  return unauthenticated('This needs a valid ingest key. An Admin can make one in the app.');
}

export async function findSender({ store }: Services, key: string): Promise<Sender | undefined> {
  const row = await findValidIngestKey(store.read, hashSecret(key));
  return row && { orgId: row.orgId, keyId: row.id };
}

/**
 * Whose key this is. That never changes and so is remembered; whether the key has been revoked
 * since is checked by the commit that would store its readings.
 */
export async function identifySender(services: Services, key: string): Promise<Sender> {
  const known = knownSenders(services);
  let sender = known.get(key);
  if (!sender) {
    sender = await findSender(services, key);
    if (!sender) throw refuseKey();
    known.set(key, sender);
  }
  return sender;
}
