import { cooldownEndsAt } from '@domain/rules/timing';
import type { Row } from '../../store/db';
import type { PlacedSensor } from '../../store/queries/sensor-places';
import type { NamedOrder } from '../../store/queries/work-orders';
import { localTime } from '../notifications/local-time';
import type { Message } from '../notifications/notify';
import { about, orderMail, type AlertWording } from '../work-orders/order-messages';
import type { Incident } from './incident';
import { pastLimit, quantity } from './phrases';

interface Facts {
  rule: Row<'workflowRules'>;
  sensor: PlacedSensor;
  incident: Incident;
}

function whatHappened({ rule, sensor, incident: { startedAt, endedAt, peak } }: Facts): string {
  const [limit, start] = [pastLimit(rule, sensor), localTime(startedAt, sensor.timeZone)];
  const course =
    endedAt === null
      ? `has been ${limit} since ${start}`
      : `was ${limit} from ${start} until ${localTime(endedAt, sensor.timeZone)}`;
  return `${sensor.name} ${course}, reaching ${quantity(peak, sensor)}.`;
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
  const end = localTime(cooldownEndsAt(rule), sensor.timeZone);
  return {
    ...wording,
    kind: 'alert',
    body: `${wording.body} It has no order yet: the rule is in its cooldown until ${end}.`,
    targetType: 'asset',
    targetId: sensor.assetId,
  };
}
