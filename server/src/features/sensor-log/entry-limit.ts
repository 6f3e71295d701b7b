import { invalid } from '../../platform/refusal';

const MOST_ENTRIES = 2000;

/** A log leaves nothing out, so one that would run to hundreds of pages is refused. */
export function requireListable(entries: unknown[], name: 'excursions' | 'gaps'): void {
  if (entries.length > MOST_ENTRIES) {
    throw invalid({ from: `These days have over ${MOST_ENTRIES} ${name}. Choose fewer days.` });
  }
}
