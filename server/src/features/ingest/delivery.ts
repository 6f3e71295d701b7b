import type { RejectionCode } from '@domain/api/ingest';
import type { ParsedReading } from './parse-reading';

/** Whose readings they are. A signed-in member needs no key. */
export interface Sender {
  orgId: string;
  keyId?: string;
}

export interface IngestResult {
  accepted: number;
  duplicates: number;
  rejected: { index: number; code: RejectionCode }[];
}

/** The readings of one request or message. */
export interface Delivery {
  keyId: string | undefined;
  readings: ParsedReading[];
}
