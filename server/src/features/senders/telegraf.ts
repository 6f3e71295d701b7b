import { fieldsOf, nameOf, readFields, type Fields, type Translated } from './fields';

/** As milliseconds this is the year 5138, and as microseconds 1973. */
const MOST_MILLISECONDS = 1e14;

/** Ingest tells seconds from milliseconds, but Telegraf can also be set to the two finer units. */
function coarsen(time: unknown): unknown {
  if (typeof time !== 'number' || time < MOST_MILLISECONDS) return time;
  return time / (time < MOST_MILLISECONDS * 1e3 ? 1e3 : 1e6);
}

/** Lazy, because a batch may hold many times the readings of any other request. */
export function* readTelegraf(body: unknown, query: Fields): Generator<Translated> {
  const deviceTag = nameOf(query.deviceTag) ?? 'name';
  const { metrics } = fieldsOf(body);
  for (const metric of Array.isArray(metrics) ? metrics : [body]) {
    const { name, tags, fields, timestamp } = fieldsOf(metric);
    const device = nameOf(fieldsOf(tags)[deviceTag]) ?? nameOf(name);
    yield* readFields(device, fields, coarsen(timestamp));
  }
}
