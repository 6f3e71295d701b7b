import { MAX_INGEST_READINGS } from '@domain/api/ingest';

/** A reading in the native format. Ingest judges its time. */
export interface Translated {
  externalDeviceId: string;
  value: number | boolean;
  recordedAt: unknown;
}

export type Fields = Record<string, unknown>;

const DEEPEST_FIELD = 8;

export function fieldsOf(sent: unknown): Fields {
  return typeof sent === 'object' && sent !== null ? (sent as Fields) : {};
}

export function nameOf(sent: unknown): string | undefined {
  return typeof sent === 'string' && sent !== '' ? sent : undefined;
}

/**
 * Each number and boolean in a payload, as `device:field.subfield`. It stops one past the limit of
 * a request, which is enough for ingest to refuse it.
 */
export function readFields(
  device: string | undefined,
  payload: unknown,
  recordedAt: unknown,
): Translated[] {
  const readings: Translated[] = [];
  function visit(fields: Fields, prefix: string, depth: number): void {
    for (const name of Object.keys(fields)) {
      if (readings.length > MAX_INGEST_READINGS) return;
      const value = fields[name];
      if (typeof value === 'number' || typeof value === 'boolean') {
        readings.push({ externalDeviceId: device ? prefix + name : '', value, recordedAt });
      } else if (depth < DEEPEST_FIELD) {
        visit(fieldsOf(value), `${prefix}${name}.`, depth + 1);
      }
    }
  }
  visit(fieldsOf(payload), `${device ?? ''}:`, 1);
  return readings;
}
