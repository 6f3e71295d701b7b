import { SECOND } from '@domain/durations';
import type { Run } from '@domain/rules/evaluate';
import { BACKFILL_QUIET } from '@domain/rules/late';
import { cooldownEndsAt } from '@domain/rules/timing';
import { pick, uniq } from 'es-toolkit';
import { perServer } from '../../platform/per-server';
import type { Services } from '../../platform/services';
import { changeEachOrganization, type Timer } from '../../platform/timers';
import { selectAlertsPastHold } from '../../store/queries/held-alerts';
import { selectSensorsToJudge } from '../../store/queries/late-readings';
import { selectUntoldSilences } from '../../store/queries/offline-alerts';
import { selectHoldingSensors, selectWatches } from '../../store/queries/rule-states';
import { type DueSensor, selectSilentSensors } from '../../store/queries/sensor-states';
import { selectStandingAlerts } from '../../store/queries/standing-alerts';
import { selectRulesWithWaitingAlerts } from '../../store/queries/threshold-alerts';
import { Findings } from './findings';
import { judgeBackfills } from './late-readings';
import { markOffline, OFFLINE_NOTIFICATION_INTERVAL, reportSilences } from './mark-offline';
import { openDueOrders } from './open-due-orders';
import { recordFindings } from './record-findings';
import { tellOfHeldAlerts } from './tell-of-alerts';

function keysOf(sensors: DueSensor[]): number[] {
  return sensors.map(({ sensorKey }) => sensorKey);
}

/** Live readings get their turn in between, however many sensors have caught up together. */
const SENSORS_JUDGED_AT_ONCE = 50;

const judgeLateReadings: Timer = {
  name: 'judge late readings',
  every: SECOND,
  async run(services) {
    const due = await selectSensorsToJudge(services.store.read, services.clock.now());
    await changeEachOrganization(
      services,
      due,
      (change, own) => judgeBackfills(change, keysOf(own)),
      SENSORS_JUDGED_AT_ONCE,
    );
  },
};

const holdLastValues: Timer = {
  name: 'hold last values',
  every: 2 * SECOND,
  async run(services) {
    const now = services.clock.now();
    // A gateway that has just sent an old "wet" may be about to send the "dry" that followed it.
    const moment = { now, quietSince: now - BACKFILL_QUIET };
    const due = await selectHoldingSensors(services.store.read, moment);
    await changeEachOrganization(services, due, async (change, own) => {
      const stillDue = await selectHoldingSensors(change.db, moment, keysOf(own));
      const findings = new Findings();
      for (const watch of await selectWatches(change.db, keysOf(stillDue))) {
        findings.follow(watch, [], now);
      }
      await recordFindings(change, findings);
    });
  },
};

const endCooldowns: Timer = {
  name: 'end cooldowns',
  every: 2 * SECOND,
  async run(services) {
    const rules = await selectRulesWithWaitingAlerts(services.store.read);
    const due = rules.filter(rule => cooldownEndsAt(rule) <= services.clock.now());
    await changeEachOrganization(services, due, (change, own) => {
      const ruleIds = own.map(({ id }) => id);
      return openDueOrders(change, ruleIds);
    });
  },
};

/** Does for a last value that still stands what the next reading does for any other sensor. */
const followClosedOrders: Timer = {
  name: 'follow closed orders',
  every: 10 * SECOND,
  async run(services) {
    const standing = await selectStandingAlerts(services.store.read);
    const due = standing.filter(alert => cooldownEndsAt(alert) <= services.clock.now());
    await changeEachOrganization(services, due, async change => {
      const incidents = (await selectStandingAlerts(change.db, change.orgId)).map(alert => ({
        ...alert,
        trigger: pick((JSON.parse(alert.run) as Run).latest, ['value', 'recordedAt']),
      }));
      return openDueOrders(change, uniq(incidents.map(({ ruleId }) => ruleId)), incidents);
    });
  },
};

const releaseHeldAlerts: Timer = {
  name: 'release held alerts',
  every: 15 * SECOND,
  async run(services) {
    const due = await selectAlertsPastHold(services.store.read, services.clock.now());
    await changeEachOrganization(services, due, tellOfHeldAlerts);
  },
};

const lastOutageOf = perServer(({ startedAt }) => ({ endedAt: startedAt, failedWrites: 0 }));

/** While the database takes no writes, no reading gets in either, so that counts as being down. */
function listeningSince(services: Services): number {
  const outage = lastOutageOf(services);
  if (outage.failedWrites < services.store.failedWrites) {
    outage.failedWrites = services.store.failedWrites;
    outage.endedAt = services.clock.now();
  }
  return outage.endedAt;
}

const noticeSilentSensors: Timer = {
  name: 'notice silent sensors',
  every: 15 * SECOND,
  async run(services) {
    const moment = { now: services.clock.now(), listeningSince: listeningSince(services) };
    const due = await selectSilentSensors(services.store.read, moment);
    await changeEachOrganization(services, due, async (change, own) => {
      await markOffline(change, keysOf(await selectSilentSensors(change.db, moment, keysOf(own))));
      await reportSilences(change);
    });
    const since = moment.now - OFFLINE_NOTIFICATION_INTERVAL;
    const heldBack = await selectUntoldSilences(services.store.read, since);
    await changeEachOrganization(services, heldBack, reportSilences);
  },
};

export const alertTimers = [
  judgeLateReadings,
  holdLastValues,
  endCooldowns,
  followClosedOrders,
  releaseHeldAlerts,
  noticeSilentSensors,
];
