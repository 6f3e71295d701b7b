import { keyBy, uniq } from 'es-toolkit';
import type { Db, Row } from '../../store/db';
import { type PlacedSensor, selectPlacedSensors } from '../../store/queries/sensor-places';
import {
  type RuleOrder,
  selectLiveOrdersOfRules,
  selectRulesById,
} from '../../store/queries/threshold-alerts';

interface Surroundings {
  rules: Record<string, Row<'workflowRules'>>;
  sensors: Record<string, PlacedSensor>;
  /** By `pairOf`. */
  liveOrders: Record<string, RuleOrder>;
}

export function pairOf({ ruleId, sensorId }: Pick<RuleOrder, 'ruleId' | 'sensorId'>): string {
  return [ruleId, sensorId].join();
}

/** What is needed to act on some alerts of these rules. */
export async function readSurroundings(
  db: Db,
  ruleIds: string[],
  alerts: { sensorId: string }[],
): Promise<Surroundings> {
  const ids = uniq(alerts.map(({ sensorId }) => sensorId));
  return {
    rules: keyBy(await selectRulesById(db, ruleIds), rule => rule.id),
    sensors: keyBy(await selectPlacedSensors(db, { ids }), sensor => sensor.id),
    liveOrders: keyBy(await selectLiveOrdersOfRules(db, ruleIds), pairOf),
  };
}
