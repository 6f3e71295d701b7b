import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Other people's logger files, which are kept beside the repository and not in it. */
const folder = resolve(import.meta.dirname, '../../../shared/sensor-data');

/** The readings of a file's `date time, value` lines, taken as UTC. Skips the test without it. */
export function realSeries(name: string, skip: (notice: string) => never) {
  const file = resolve(folder, name);
  if (!existsSync(file)) skip(`${file} is not there`);
  const lines = readFileSync(file, 'latin1').matchAll(/^\t?([\d-]{10}) ([\d:]+)[\t,](-?[\d.]+)/gm);
  return [...lines].map(([, date, time, value]) => ({ value, recordedAt: `${date}T${time}Z` }));
}
