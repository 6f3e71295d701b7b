import type { OrNewer, Role } from '@domain/vocabulary';
import { features } from './features';
import type { Tab, TabEntry } from './routes';

export interface Destination extends Tab, TabEntry {
  name: string;
}

/** The tabs that a role may open, in the bar or behind More. */
export function destinationsOf(role: OrNewer<Role>): Destination[] {
  return features
    .flatMap(feature => Object.entries(feature.tabs ?? {}) as [string, Tab][])
    .flatMap(([name, tab]) => {
      const entry = tab.entry(role);
      return entry ? { name, ...tab, ...entry } : [];
    });
}
