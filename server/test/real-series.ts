import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

type Skip = (notice: string) => never;

/** Other people's files are kept beside the repository and not in it. Skips the test without it. */
export function outsideFile(path: string, skip: Skip) {
  const file = resolve(import.meta.dirname, '../../../shared', path);
  if (!existsSync(file)) skip(`${file} is not there`);
  return readFileSync(file);
}

/** The readings of a logger file's `date time, value` lines, taken as UTC. */
export function realSeries(name: string, skip: Skip) {
  const text = outsideFile(`sensor-data/${name}`, skip).toString('latin1');
  const lines = text.matchAll(/^\t?([\d-]{10}) ([\d:]+)[\t,](-?[\d.]+)/gm);
  return [...lines].map(([, date, time, value]) => ({ value, recordedAt: `${date}T${time}Z` }));
}
