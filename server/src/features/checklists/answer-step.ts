import type { AnswerValue, NewAnswer, StepKind } from '@domain/api/checklists';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { fails } from '@domain/work-orders/steps';
import { believedTime } from '@domain/work-orders/time-worked';
import { type Created, createOnce } from '../../platform/create-once';
import { invalid } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { findRow, insertRow, updateRow } from '../../store/rows';
import { requireEditable } from '../work-orders/check-order-fields';
import { describeWorkOrder, requireOrder } from '../work-orders/describe-work-order';
import { openFollowUp } from './open-follow-up';

const expected: Record<StepKind, [fits: (value: AnswerValue) => boolean, problem: string]> = {
  tick: [value => value === true, 'A tick is true'],
  pass_fail: [value => typeof value === 'boolean', 'A pass is true and a fail is false'],
  number: [value => typeof value === 'number', 'This step takes a number'],
  text: [value => typeof value === 'string', 'This step takes text'],
};

type Answer = Pick<Row<'stepAnswers'>, 'memberId' | 'at' | 'deviceAt'>;

/** One member's answers arrive in order, but another's may have waited for signal. */
function isOvertaken(answer: Answer, shown: Answer, { createdAt }: Row<'workOrders'>): boolean {
  return (
    answer.memberId !== shown.memberId &&
    believedTime(answer, createdAt) < believedTime(shown, createdAt)
  );
}

export async function answerStep(
  change: MemberChange,
  orderId: string,
  { id: clientId, stepId, value, note = '', deviceAt }: NewAnswer,
): Promise<Created<WorkOrderDetail>> {
  const { db, orgId, caller, now } = change;
  const order = await requireOrder(change, orderId);
  const step = await findRow(db, 'orderSteps', stepId);
  if (step?.workOrderId !== orderId) throw invalid({ stepId: "Not on this order's checklist" });

  return createOnce(change, 'stepAnswers', clientId, {
    parent: { stepId },
    async create(id) {
      requireEditable(caller, order);
      const [fits, problem] = expected[step.kind];
      if (value !== null && !fits(value)) throw invalid({ value: problem });

      const answer = { memberId: caller.id, at: now, deviceAt: deviceAt ?? null };
      await insertRow(db, 'stepAnswers', {
        ...answer,
        id,
        orgId,
        stepId,
        value: JSON.stringify(value),
        note,
      });
      const shown = step.answerId && (await findRow(db, 'stepAnswers', step.answerId));
      if (!shown || !isOvertaken(answer, shown, order)) {
        await updateRow(db, 'orderSteps', stepId, { answerId: id });
      }
      if (fails(step, value) && !step.followUpId) {
        await openFollowUp(change, order, step, { value, note });
      }
      change.announce({ type: 'changed', resource: 'workOrders' });
    },
    read: () => describeWorkOrder(change, orderId),
  });
}
