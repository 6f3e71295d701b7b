import {
  BACKTEST_DAYS,
  MOST_BACKTEST_ALERTS,
  type Backtest,
  type BacktestRequest,
} from '@domain/api/rule-trials';
import { DAY } from '@domain/durations';
import type { Condition, Reading } from '@domain/rules/condition';
import {
  evaluate,
  isExcursion,
  ongoingRun,
  type JudgedRun,
  type Run,
} from '@domain/rules/evaluate';
import type { View } from '../../platform/scope';
import { readHistory } from '../../store/queries/reading-history';
import { requirePeriod } from '../sensors/period';
import { requireScope } from './rule-scope';

/** Hands history to the evaluator as ingest would have, and gives each run once. */
export async function* replay(
  condition: Condition,
  history: AsyncIterable<Reading[]>,
  silentUntil: number,
): AsyncGenerator<JudgedRun[]> {
  let run: Run | null = null;
  for await (const batch of history) {
    const runs = evaluate(condition, run, batch);
    run = ongoingRun(runs);
    yield runs.filter(({ endedAt }) => endedAt !== null);
  }
  yield evaluate(condition, run, [], silentUntil);
}

export async function backtestRule(view: View, request: BacktestRequest): Promise<Backtest> {
  const { comparator, threshold, sustainMinutes, limit = MOST_BACKTEST_ALERTS } = request;
  const period = requirePeriod(request, view.now, BACKTEST_DAYS * DAY);
  const result: Backtest = { total: 0, alerts: [] };

  for (const sensor of await requireScope(view, request)) {
    const condition = {
      comparator,
      threshold,
      sustainMinutes,
      reportsOnChange: sensor.reportsOnChange === 1,
    };
    const history = readHistory(view.db, sensor, period);
    for await (const runs of replay(condition, history, Math.min(period.until, view.now))) {
      const found = runs.filter(isExcursion).map(run => ({ ...run, sensorId: sensor.id }));
      result.total += found.length;
      result.alerts = [...result.alerts, ...found]
        .sort((a, b) => a.firedAt - b.firedAt)
        .slice(-limit);
    }
  }
  return result;
}
