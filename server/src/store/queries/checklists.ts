import type { ArchivableQuery } from '@domain/api/archiving';
import type { AnswerValue, OrderStep, Step, StepKind } from '@domain/api/checklists';
import type { Page } from '@domain/api/paging';
import { keyBy } from 'es-toolkit';
import { inUse } from '../archived';
import type { Db, Row } from '../db';
import { planOnce } from '../dialects/plan-once';
import { selectPage } from '../paging';
import { containsText } from '../search';

export function stepsOf(checklist: Row<'checklists'>): (Step & { kind: StepKind })[] {
  return JSON.parse(checklist.steps) as ReturnType<typeof stepsOf>;
}

export function selectChecklistPage(
  db: Db,
  orgId: string,
  query: ArchivableQuery,
): Promise<Page<Row<'checklists'>>> {
  return selectPage(
    db
      .selectFrom('checklists')
      .selectAll()
      .where('orgId', '=', orgId)
      .where(inUse('checklists', !query.archived))
      .where(containsText('foldedName', query.q ?? '')),
    {
      keys: [
        { text: 'foldedName', of: checklist => checklist.foldedName },
        { text: 'id', of: checklist => checklist.id },
      ],
    },
    query,
  );
}

async function selectLatestAnswers(db: Db, workOrderId: string) {
  const answers = await db
    .selectFrom('orderSteps')
    .innerJoin('stepAnswers', 'stepAnswers.id', 'answerId')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('stepAnswers')
    .select('displayName as memberName')
    .where('workOrderId', '=', workOrderId)
    .modifyEnd(planOnce)
    .execute();
  return answers.map(answer => ({ ...answer, value: JSON.parse(answer.value) as AnswerValue }));
}

export async function selectOrderSteps(
  db: Db,
  order: Pick<Row<'workOrders'>, 'id' | 'checklistId'>,
): Promise<OrderStep[]> {
  if (!order.checklistId) return [];
  const answers = keyBy(await selectLatestAnswers(db, order.id), answer => answer.stepId);
  const steps = await db
    .selectFrom('orderSteps')
    .leftJoin('workOrders', 'workOrders.id', 'followUpId')
    .selectAll('orderSteps')
    .select('number')
    .where('workOrderId', '=', order.id)
    .orderBy('position')
    .modifyEnd(planOnce)
    .execute();
  return steps.map(({ followUpId, number, ...step }) => ({
    ...step,
    required: Boolean(step.required),
    answer: answers[step.id] ?? null,
    followUp: followUpId && number ? { id: followUpId, number } : null,
  }));
}

export async function deleteOrderSteps(db: Db, workOrderId: string): Promise<void> {
  await db.deleteFrom('orderSteps').where('workOrderId', '=', workOrderId).execute();
}

/** The order whose failed step opened this one. */
export function findFollowedOrder(
  db: Db,
  followUpId: string,
): Promise<Pick<Row<'workOrders'>, 'id' | 'number'> | undefined> {
  return db
    .selectFrom('orderSteps')
    .innerJoin('workOrders', 'workOrders.id', 'workOrderId')
    .select(['workOrders.id', 'number'])
    .where('followUpId', '=', followUpId)
    .modifyEnd(planOnce)
    .executeTakeFirst();
}
