import { mapValues, omit } from 'es-toolkit';
import { parseValue } from '../ingest/parse-reading';
import { nameOf, readFields, type Fields, type Translated } from './fields';

/** For places that have no types, where only the spelling tells a value from a word. */
export function readBareValue(text: unknown): number | boolean | undefined {
  if (text === 'true' || text === 'false') return text === 'true';
  const number = parseValue(text);
  return Number.isNaN(number) ? undefined : number;
}

export function readQuery(query: Fields): Translated[] {
  // A Shelly adds its own `id` after one that the URL already has.
  const { id, recordedAt, ...fields } = mapValues(omit(query, ['key']), (given): unknown =>
    Array.isArray(given) ? given[0] : given,
  );
  return readFields(nameOf(id), mapValues(fields, readBareValue), recordedAt);
}
