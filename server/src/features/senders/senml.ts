import { SECOND } from '@domain/durations';
import { invalid } from '../../platform/refusal';
import { refuseTooMany } from '../ingest/ingest';
import type { SelfDescription } from '../ingest/strangers';
import { type Fields, fieldsOf, nameOf, type Translated } from './fields';

interface SenmlReading extends Translated, SelfDescription {
  /** Its record's position in the pack. */
  index: number;
}

const VERSION = 10;
const EARLIEST_ABSOLUTE_TIME = 2 ** 28;

const everydayUnits = new Map([
  ['Cel', '°C'],
  ['%RH', '%'],
  ['%EL', '%'],
  ['/100', '%'],
  ['%', 'ratio'],
  ['/', 'ratio'],
]);

function sum(base: unknown = 0, own: unknown = 0): number {
  return typeof base === 'number' && typeof own === 'number' ? base + own : NaN;
}

function join(base: unknown = '', own: unknown = ''): string {
  return typeof base === 'string' && typeof own === 'string' ? base + own : '';
}

function resolveTime(seconds: number, now: number): number | undefined {
  if (seconds === 0) return undefined;
  return seconds < EARLIEST_ABSOLUTE_TIME ? now / SECOND + seconds : seconds;
}

/** RFC 8428 forbids using any of a pack that has a part which the reader does not understand. */
function requireUnderstood(record: Fields): void {
  if (!(sum(record.bver) <= VERSION)) {
    throw invalid({ bver: `Only SenML up to version ${VERSION} is understood` });
  }
  if (Object.keys(record).some(label => label.endsWith('_'))) {
    throw invalid({ body: 'A label that ends in _ asks for an extension that is not supported' });
  }
}

export function readSenml(pack: unknown, now: number): SenmlReading[] {
  if (!Array.isArray(pack)) throw invalid({ body: 'A SenML pack is an array of records' });
  refuseTooMany(pack);
  const readings: SenmlReading[] = [];
  let base: Fields = {};
  pack.map(fieldsOf).forEach((record, index) => {
    requireUnderstood(record);
    const { bn = base.bn, bt = base.bt, bu = base.bu, bv = base.bv, n, t, u, v, vb, ut } = record;
    base = { bn, bt, bu, bv };
    if (v === undefined && vb === undefined) return;

    const unit = nameOf(u ?? bu);
    readings.push({
      index,
      externalDeviceId: join(bn, n),
      value: typeof vb === 'boolean' ? vb : sum(bv, v ?? NaN),
      recordedAt: resolveTime(sum(bt, t), now),
      unit: unit && (everydayUnits.get(unit) ?? unit),
      intervalSeconds: ut,
    });
  });
  return readings;
}
