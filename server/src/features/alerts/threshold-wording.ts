import { cooldownEndsAt } from '@domain/rules/timing';
import { localTime, zonedTime } from '../../platform/local-time';
import type { Row } from '../../store/db';
import type { PlacedSensor } from '../../store/queries/sensor-places';
import type { NamedOrder } from '../../store/queries/work-orders';
import type { Message } from '../notifications/notify';
import { about, type AlertWording, orderMail } from '../work-orders/order-messages';
import type { Incident } from './incident';
import { pastLimit, quantity } from './phrases';

export interface Facts {
  rule: Row<'workflowRules'>;
  sensor: PlacedSensor;
  incident: Omit<Incident, 'trigger'>;
}

/** An order keeps these words for good, so they must stay true after the excursion has ended. */
function whatHappened({ rule, sensor, incident: { startedAt, endedAt, peak } }: Facts): string {
  const { name, timeZone } = sensor;
  const [limit, worst] = [pastLimit(rule, sensor), quantity(peak, sensor)];
  return endedAt === null
    ? `${name} went ${limit} on ${zonedTime(startedAt, timeZone)} and reached ${worst}.`
    : `${name} was ${limit} from ${localTime(startedAt, timeZone)} until ${zonedTime(endedAt, timeZone)}, reaching ${worst}.`;
}

export function orderDescription(facts: Facts): string {
  return whatHappened(facts) + (facts.incident.late ? ' These readings arrived late.' : '');
}

export function alertWording(facts: Facts): AlertWording {
  const { rule, sensor, incident } = facts;
  const verb = incident.endedAt === null ? 'is' : 'was';
  return {
    title: `${sensor.assetName} ${verb} ${pastLimit(rule, sensor)}`,
    body: orderDescription(facts),
    topic: sensor.metric,
  };
}

export function alertOnLiveOrder(facts: Facts, order: NamedOrder): Message {
  const wording = alertWording(facts);
  return {
    ...wording,
    ...about(order),
    kind: 'alert',
    body: `${wording.body} Order #${order.number} is still open for it.`,
    mail: orderMail(order, 'Alert'),
  };
}

export function alertInCooldown(facts: Facts): Message {
  const { rule, sensor } = facts;
  const wording = alertWording(facts);
  const end = zonedTime(cooldownEndsAt(rule), sensor.timeZone);
  return {
    ...wording,
    kind: 'alert',
    body: `${wording.body} It has no order yet: the rule is in its cooldown until ${end}.`,
    targetType: 'asset',
    targetId: sensor.assetId,
  };
}
