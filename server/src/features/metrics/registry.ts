import { SECOND } from '@domain/durations';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { Services } from '../../platform/services';
import { countActiveAlertsEverywhere, findOldestMailTime } from '../../store/queries/installation';

/** What is measured when Prometheus asks, rather than as it happens. */
export function createRegistry({ store, clock, stalledTimers }: Services): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  function gauge(name: string, help: string, measure: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        // The other metrics matter most when the database is down.
        this.set(await Promise.resolve(measure()).catch(() => NaN));
      },
    });
  }

  gauge(
    'wrenchline_stalled_timers',
    'Timers that have stopped succeeding.',
    () => stalledTimers.size,
  );
  gauge('wrenchline_active_alerts', 'Alerts that have not ended, in all organisations.', () =>
    countActiveAlertsEverywhere(store.read),
  );
  gauge('wrenchline_mail_wait_seconds', 'How long the oldest unsent mail has waited.', async () => {
    const queuedAt = await findOldestMailTime(store.read);
    return queuedAt ? (clock.now() - queuedAt) / SECOND : 0;
  });
  new Counter({
    name: 'wrenchline_failed_writes_total',
    help: 'Writes that a full disk or a lost database turned down.',
    registers,
    collect() {
      this.reset();
      this.inc(store.failedWrites);
    },
  });
  return registry;
}
