import type { QueueItem } from '../../../services/queueStorage';
import type { QueueKind } from '../defineKind';
import { manualReading } from './manualReading';
import { notificationChange } from './notificationChange';
import { orderEvent } from './orderEvent';
import { orderPhoto } from './orderPhoto';
import { problemReport } from './problemReport';
import { stepAnswer } from './stepAnswer';

const KINDS: QueueKind[] = [
  orderEvent,
  stepAnswer,
  orderPhoto,
  problemReport,
  manualReading,
  notificationChange,
];

export function kindOf(item: QueueItem): QueueKind {
  const kind = KINDS.find(({ name }) => name === item.kind);
  if (!kind) {
    throw new Error(`The queue has no kind named "${item.kind}".`);
  }
  return kind;
}
