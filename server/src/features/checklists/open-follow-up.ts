import type { NewAnswer } from '@domain/api/checklists';
import { dueAtFor } from '@domain/rules/timing';
import { fitTitle } from '@domain/rules/title';
import { compact, pick } from 'es-toolkit';
import type { MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { updateRow } from '../../store/rows';
import { openWorkOrder } from '../work-orders/open-work-order';

type Failure = Pick<NewAnswer, 'value' | 'note'>;

function describeReading({ min, max, unit }: Row<'orderSteps'>, value: number): string {
  const amount = (number: number | null): string => `${String(number)} ${unit}`.trim();
  const limit = min !== null && value < min ? `at least ${amount(min)}` : `at most ${amount(max)}`;
  return `It read ${amount(value)}, and should be ${limit}.`;
}

/** Goes to the same team, unassigned: whoever found the fault may not be the one to mend it. */
export async function openFollowUp(
  change: MemberChange,
  order: Row<'workOrders'>,
  step: Row<'orderSteps'>,
  { value, note }: Failure,
): Promise<void> {
  const { db, caller, now } = change;
  const followUp = await openWorkOrder(change, {
    ...pick(order, ['assetId', 'siteId', 'teamId', 'priority']),
    title: fitTitle(`Failed check: ${step.label}`),
    description: compact([
      `“${step.label}” failed on #${order.number}, ${order.title}.`,
      typeof value === 'number' && describeReading(step, value),
      note,
    ]).join('\n'),
    dueAt: dueAtFor(order.priority, now),
    source: 'manual',
    creator: caller,
    cause: `${caller.displayName} recorded the failure on #${order.number}.`,
  });
  await updateRow(db, 'orderSteps', step.id, { followUpId: followUp.id });
}
