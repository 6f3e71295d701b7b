import type { MoveName, StatusMove } from '@domain/work-orders/moves';
import { capitalize, compact } from 'es-toolkit';
import { zonedTime } from '../../platform/local-time';
import type { NamedOrder } from '../../store/queries/work-orders';
import type { Message } from '../notifications/notify';

const LONGEST_QUOTE = 200;

/** What a rule has to say about the reading that made it fire. */
export type AlertWording = Pick<Message, 'title' | 'body' | 'topic'>;

function quote(text: string): string {
  const characters = Array.from(text);
  const isLong = characters.length > LONGEST_QUOTE;
  return `“${isLong ? `${characters.slice(0, LONGEST_QUOTE).join('')}…` : text}”`;
}

export function about(order: NamedOrder): Pick<Message, 'targetType' | 'targetId'> {
  return { targetType: 'work_order', targetId: order.id };
}

export function orderMail(order: NamedOrder, headline: string): Message['mail'] {
  const { dueAt, timeZone } = order;
  const facts = {
    Priority: capitalize(order.priority),
    Asset: order.assetName,
    Site: order.siteName,
    Due: dueAt === null ? null : zonedTime(dueAt, timeZone),
    Team: order.teamName,
    Assignee: order.assigneeName ?? 'Nobody yet',
  };
  return {
    subject: `${headline}: #${order.number} ${order.title}`,
    facts: Object.entries(facts).filter((fact): fact is [string, string] => fact[1] !== null),
  };
}

export function isPressing({ priority }: NamedOrder): boolean {
  return priority === 'high' || priority === 'urgent';
}

function mailIfPressing(order: NamedOrder, headline: string): Message['mail'] {
  return isPressing(order) ? orderMail(order, headline) : undefined;
}

export function nowYours(order: NamedOrder, actorName: string | undefined): Message {
  return {
    ...about(order),
    kind: 'assigned',
    title: `#${order.number} is now yours`,
    body: `${actorName ? `${actorName} handed you` : 'You have'} the order ${quote(order.title)}.`,
    mail: mailIfPressing(order, 'Assigned to you'),
  };
}

export function noLongerYours(order: NamedOrder, actorName: string): Message {
  const successor = order.assigneeName ?? order.teamName;
  return {
    ...about(order),
    kind: 'assigned',
    title: `#${order.number} is no longer yours`,
    body: successor
      ? `${actorName} passed ${quote(order.title)} to ${successor}.`
      : `${actorName} left ${quote(order.title)} unassigned.`,
  };
}

export function needsAssignee(order: NamedOrder, reason: string): Message {
  return {
    ...about(order),
    kind: 'assigned',
    title: `#${order.number} needs an assignee`,
    body: `Nobody has the order ${quote(order.title)}. ${reason}`,
    mail: mailIfPressing(order, 'Needs an assignee'),
  };
}

/** The assignee hears of the alert and the order together, and like any alert it is mailed. */
export function alertForAssignee(order: NamedOrder, alert: AlertWording): Message {
  const message = nowYours(order, undefined);
  return {
    ...message,
    body: `${alert.body} ${message.body}`,
    mail: orderMail(order, 'Assigned to you'),
  };
}

export function alertForManagers(order: NamedOrder, alert: AlertWording): Message {
  const name = `${order.priority === 'urgent' ? 'Urgent order' : 'Order'} #${order.number}`;
  const fate = order.assigneeName ? `went to ${order.assigneeName}` : 'needs an assignee';
  return {
    ...about(order),
    ...alert,
    kind: 'alert',
    body: `${alert.body} ${name} ${fate}.`,
    mail: orderMail(order, 'Alert'),
  };
}

const pastTense: Record<MoveName, string> = {
  start: 'started',
  pause: 'paused',
  resume: 'resumed',
  complete: 'completed',
  cancel: 'cancelled',
  reopen: 'reopened',
};

export function moved(
  order: NamedOrder,
  actorName: string,
  move: StatusMove,
  text: string | null,
): Message {
  const verb = pastTense[move.name];
  return {
    ...about(order),
    kind: 'status',
    topic: move.to,
    title: `Work ${verb} on #${order.number}`,
    body: compact([`${actorName} ${verb} ${quote(order.title)}.`, text && quote(text)]).join(' '),
  };
}

export function commented(order: NamedOrder, actorName: string, text: string): Message {
  return {
    ...about(order),
    kind: 'comment',
    title: `${actorName} wrote on #${order.number}`,
    body: quote(text),
  };
}
