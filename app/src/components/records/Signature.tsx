import type { WorkOrder } from '@domain/api/work-orders';
import { believedTime } from '@domain/work-orders/time-worked';
import { useTime } from '../../hooks/useTime';
import { joinFacts } from '../../utils';
import { Row, Text } from '../ui';
import { PendingMark } from './PendingMark';

interface Props {
  order: WorkOrder;
  of: { memberName: string; at: number; deviceAt: number | null };
  isPending?: boolean;
}

/** Who added something to an order, and when. */
export function Signature({ order, of: entry, isPending }: Props) {
  const time = useTime(order.timeZone);
  return (
    <Row wrap spread gap="xs">
      <Text variant="caption" color="secondary">
        {joinFacts(entry.memberName, time.dayTime(believedTime(entry, order.createdAt)))}
      </Text>
      {isPending && <PendingMark />}
    </Row>
  );
}
