import { MAX_INGEST_READINGS } from '@domain/api/ingest';
import type { Services } from '../../platform/services';
import type { IngestResult, Sender } from '../ingest/delivery';
import { ingest } from '../ingest/ingest';

/** There is always a part, so that a revoked key is refused even when it brings no reading. */
function* partsOf<Item>(items: Iterable<Item>): Generator<Item[]> {
  const part: Item[] = [];
  for (const item of items) {
    if (part.length === MAX_INGEST_READINGS) yield part.splice(0);
    part.push(item);
  }
  yield part;
}

/** For a sender that would repeat a refused batch for ever. Only the first rejections are listed. */
export async function ingestInParts(
  services: Services,
  sender: Sender,
  readings: Iterable<unknown>,
): Promise<IngestResult> {
  const total: IngestResult = { accepted: 0, duplicates: 0, rejected: [] };
  let offset = 0;
  for (const part of partsOf(readings)) {
    const { accepted, duplicates, rejected } = await ingest(services, sender, part);
    total.accepted += accepted;
    total.duplicates += duplicates;
    for (const { index, code } of rejected.slice(0, MAX_INGEST_READINGS - total.rejected.length)) {
      total.rejected.push({ index: offset + index, code });
    }
    offset += part.length;
  }
  return total;
}
