import type { QueueItem } from '../../../services/queueStorage';
import type { QueueKind } from '../defineKind';
import { notificationChange } from './notificationChange';
import { orderEvent } from './orderEvent';

const KINDS: QueueKind[] = [orderEvent, notificationChange];

export function kindOf(item: QueueItem): QueueKind {
  const kind = KINDS.find(({ name }) => name === item.kind);
  if (!kind) {
    throw new Error(`The queue has no kind named "${item.kind}".`);
  }
  return kind;
}
