import type { Reading } from '@domain/rules/condition';
import { evaluate, isExcursion, ongoingRun, type Excursion } from '@domain/rules/evaluate';
import { randomUUID } from 'node:crypto';
import type { LateArrival } from '../../store/queries/late-readings';
import type { Watch } from '../../store/queries/rule-states';
import type { AlertProgress } from '../../store/queries/threshold-alerts';

export interface Firing {
  alertId: string;
  watch: Watch;
  run: Excursion;
}

export interface NewAlert extends Firing {
  late: boolean;
  /** This rule has alerted on this sensor before. */
  isRepeat: boolean;
}

/** What rules find during one change, gathered in memory so that it can be written in bulk. */
export class Findings {
  readonly changedWatches = new Set<Watch>();
  readonly newAlerts: NewAlert[] = [];
  /** Active alerts at a further breaching reading, whose order may have been closed meanwhile. */
  readonly stillFiring: Firing[] = [];
  readonly progress: AlertProgress[] = [];
  readonly lateArrivals: LateArrival[] = [];

  /** Takes a watch through in-order readings. See `evaluate` for `silentUntil`. */
  follow(watch: Watch, readings: Reading[], silentUntil?: number): void {
    const runs = evaluate(watch.condition, watch.run, readings, silentUntil);
    if (runs.length === 0) return;
    for (const run of runs.filter(isExcursion)) {
      if (watch.activeAlertId) this.#carryOn({ alertId: watch.activeAlertId, watch, run });
      else this.raise(watch, run, { late: false });
    }
    watch.run = ongoingRun(runs);
    this.changedWatches.add(watch);
  }

  raise(watch: Watch, run: Excursion, { late }: { late: boolean }): void {
    const alertId = randomUUID();
    this.newAlerts.push({ alertId, watch, run, late, isRepeat: watch.lastAlertedAt !== null });
    watch.lastAlertedAt = run.firedAt;
    if (run.endedAt === null) watch.activeAlertId = alertId;
  }

  #carryOn(firing: Firing): void {
    const { alertId, watch, run } = firing;
    if (run.endedAt !== null || run.peak !== watch.run?.peak) {
      this.progress.push({ id: alertId, peak: run.peak, endedAt: run.endedAt });
    }
    if (run.trigger && !watch.knowsLiveOrder) this.stillFiring.push(firing);
    if (run.endedAt !== null) watch.activeAlertId = null;
  }
}
