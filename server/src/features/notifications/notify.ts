import type { NotificationTarget } from '@domain/api/notifications';
import type { NotificationKind } from '@domain/vocabulary';
import { keyBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Caller, Change } from '../../platform/scope';
import { selectActiveRecipients } from '../../store/queries/recipients';
import { insertRows } from '../../store/rows';
import { appLink } from '../app-links/app-link';
import type { Letter } from '../mail/letter';
import { queueMail } from '../mail/queue-mail';

/** A member's change, or with no caller one that the server makes by itself. */
type AnyChange = Change & { caller?: Caller };

export interface Message {
  kind: NotificationKind;
  topic?: string;
  title: string;
  body: string;
  targetType: NotificationTarget;
  targetId: string;
  /** Sends it by mail too, which reaches a closed app. An alert is mailed even without this. */
  mail?: { subject: string; facts: [label: string, value: string][] };
}

type Recipients = readonly (string | null)[];

export type Delivery = [Recipients, Message];

interface Sent {
  id: string;
  memberId: string;
}

function linkTo(change: Change, { targetType, targetId }: Message): Letter['link'] {
  switch (targetType) {
    case 'work_order':
      return { label: 'Open the work order', url: appLink(change, `work-orders/${targetId}`) };
    case 'asset':
      return { label: 'Open the asset', url: appLink(change, `assets/${targetId}`) };
    case 'alert':
      return { label: 'See the alerts', url: appLink(change, `alerts/${targetId}`) };
    default:
      return undefined;
  }
}

function mailMessage(
  change: Change,
  member: Pick<Caller, 'id' | 'email'>,
  message: Message,
): Promise<void> {
  return queueMail(change, {
    to: member.email,
    memberId: member.id,
    subject: message.title,
    ...message.mail,
    paragraphs: [message.body],
    link: linkTo(change, message),
    isAlert: true,
    footnote: 'You can switch these mails off in the app, under Settings.',
  });
}

function messagesByMember({ caller }: AnyChange, deliveries: Delivery[]): Map<string, Message> {
  const messages = new Map<string, Message>();
  for (const [recipients, message] of deliveries) {
    for (const id of recipients) {
      if (id && id !== caller?.id && !messages.has(id)) messages.set(id, message);
    }
  }
  return messages;
}

/**
 * Tells people of any number of events. Whoever one event names more than once gets the first
 * message that names them; the actor and inactive members get none.
 */
export async function notifyOfEvents(change: AnyChange, events: Delivery[][]): Promise<Sent[]> {
  const { db, orgId, now } = change;
  const messages = events.flatMap(deliveries => [...messagesByMember(change, deliveries)]);
  if (messages.length === 0) return [];
  const active = await selectActiveRecipients(db, uniq(messages.map(([memberId]) => memberId)));
  const members = keyBy(active, member => member.id);

  const rows = [];
  for (const [memberId, message] of messages) {
    const member = members[memberId];
    if (!member) continue;
    const { mail, ...content } = message;
    const id = randomUUID();
    rows.push({ ...content, id, orgId, memberId, read: 0 as const, createdAt: now });
    change.announce({ type: 'notified', memberId, notificationId: id });
    if (member.alertMail && (mail || content.kind === 'alert')) {
      await mailMessage(change, member, message);
    }
  }
  await insertRows(db, 'notifications', rows);
  return rows;
}

export function notifyEach(change: AnyChange, deliveries: Delivery[]): Promise<Sent[]> {
  return notifyOfEvents(change, [deliveries]);
}

export function notify(
  change: AnyChange,
  recipients: Recipients,
  message: Message,
): Promise<Sent[]> {
  return notifyEach(change, [[recipients, message]]);
}
