import { resources } from '@domain/resources';
import { keyBy, throttle } from 'es-toolkit';
import type { Logger } from 'pino';
import { selectOrganizationIds } from '../store/queries/installation';
import type { Store } from '../store/store';
import type { Hint, Hints } from './hints';

const SHORTEST_GAP = 250;

/** Under heavy ingest, only each sensor's newest value is worth the journey. */
function condense(hints: Hint[]): Hint[] {
  const others = hints.filter(hint => hint.type !== 'readings');
  const values = hints.flatMap(hint => (hint.type === 'readings' ? hint.latest : []));
  const latest = Object.values(keyBy(values, value => value.sensorId));
  return latest.length > 0 ? [...others, { type: 'readings', latest }] : others;
}

/** Makes `hints` carry what the other processes commit as well. */
export function relayHints(hints: Hints, { peers, read }: Store, log: Logger): void {
  const unsent = new Map<string, Hint[][]>();
  const received = new WeakSet<Hint[]>();

  const send = throttle(() => {
    const news = [...unsent].map(([orgId, commits]) => [orgId, condense(commits.flat())]);
    unsent.clear();
    void peers.broadcast(JSON.stringify(news));
  }, SHORTEST_GAP);

  hints.on('committed', (orgId, committed) => {
    if (received.has(committed)) return;
    unsent.set(orgId, [...(unsent.get(orgId) ?? []), committed]);
    send();
  });

  peers.on('message', message => {
    try {
      for (const [orgId, committed] of JSON.parse(message) as [string, Hint[]][]) {
        received.add(committed);
        hints.emit('committed', orgId, committed);
      }
    } catch (err) {
      log.warn({ err }, 'News from another process could not be read');
    }
  });

  // Anything may have changed in the meantime, here or elsewhere.
  peers.on('reconnected', () => {
    const everything = resources.map((resource): Hint => ({ type: 'changed', resource }));
    selectOrganizationIds(read).then(
      orgIds => orgIds.forEach(orgId => hints.emit('committed', orgId, everything)),
      (err: unknown) => log.warn({ err }, 'Open apps could not be told to refresh'),
    );
  });
}
