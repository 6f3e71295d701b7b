import type { AnswerValue, OrderStep } from '@domain/api/checklists';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { keyBy, pick } from 'es-toolkit';
import { useMember } from '../../../hooks/useSession';
import type { Shown } from '../../../hooks/useWorkOrders';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { stepAnswer } from '../../../redux/queue/kinds/stepAnswer';

/** An order's steps with the answers that are still on this phone, and a way to add one. */
export function useOrderSteps(order: WorkOrderDetail) {
  const dispatch = useAppDispatch();
  const member = useMember();
  const latest = keyBy(
    useAppSelector(stepAnswer.selectPending),
    item => item.payload.answer.stepId,
  );

  function overlay(step: OrderStep): Shown<OrderStep> {
    const item = latest[step.id];
    if (!item) {
      return step;
    }
    const { value, note = '' } = item.payload.answer;
    const signature = { memberId: member.id, memberName: member.displayName, at: item.createdAt };
    return {
      ...step,
      isPending: true,
      answer: { ...signature, id: item.id, deviceAt: null, value, note },
    };
  }

  return {
    steps: order.steps.map(overlay),
    answer: ({ id: stepId, label, kind, unit }: OrderStep, value: AnswerValue, note?: string) =>
      dispatch(
        stepAnswer.enqueue({
          order: pick(order, ['id', 'number', 'title']),
          label: kind === 'number' && unit ? `${label} (${unit})` : label,
          kind,
          answer: { stepId, value, note },
        }),
      ),
  };
}
