import type { AnswerValue } from '@domain/api/checklists';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { DAY, HOUR, MINUTE } from '@domain/durations';
import type { OrderStatus } from '@domain/vocabulary';
import { readFile } from 'node:fs/promises';
import { inspection } from '../rig/inspection';
import type { LocalServer } from '../rig/local-server';
import { clientOf } from '../rig/sign-in';
import type { Organisation } from './organisation';
import { emailOf } from './people';

const findings: [value: AnswerValue, note?: string][] = [
  [true],
  [false, 'The lower hinge has dropped, so the door no longer closes by itself.'],
  [3.8],
];

/** An inspection that found a fault, and a problem reported with a photo. */
export function proofOfWork(
  server: LocalServer,
  { admin, ids }: Organisation,
): { ago: number; happen: () => Promise<unknown> }[] {
  const tomas = clientOf(server, emailOf('Tomas Rivera'));
  let order: WorkOrderDetail;

  async function writeChecklist(): Promise<void> {
    ids.set(inspection.name, (await admin.create('/checklists', inspection)).id);
  }

  async function askForInspection(): Promise<void> {
    order = await admin.create('/work-orders', {
      title: 'Inspect the cooler before the hygiene audit',
      priority: 'medium',
      assetId: ids.get('Walk-in cooler'),
      teamId: ids.get('Refrigeration'),
      assigneeId: ids.get('Tomas Rivera'),
      checklistId: ids.get(inspection.name),
    });
  }

  async function move(toStatus: OrderStatus, text?: string): Promise<void> {
    const event = { type: 'status', fromStatus: order.status, toStatus, text };
    order = await tomas.create(`/work-orders/${order.id}/events`, event);
  }

  async function inspect(): Promise<void> {
    for (const [position, [value, note]] of findings.entries()) {
      const stepId = order.steps[position]?.id;
      await tomas.create(`/work-orders/${order.id}/answers`, { stepId, value, note });
    }
    await move('completed', 'Clean and cold. The door needs a new hinge.');
  }

  async function reportProblem(): Promise<void> {
    const { id } = await tomas.create(`/assets/${ids.get('Boiler 1') ?? ''}/problems`, {
      title: 'Pressure gauge is sticking',
      description: 'The needle only moves when you tap the glass.',
      priority: 'low',
    });
    const photo = await readFile(`${import.meta.dirname}/../rig/gauge.jpg`);
    await tomas.create(`/work-orders/${id}/photos`, photo);
  }

  return [
    { ago: 29.9 * DAY, happen: writeChecklist },
    { ago: 3.5 * DAY, happen: askForInspection },
    { ago: 26 * HOUR, happen: () => move('in_progress') },
    { ago: 26 * HOUR - 45 * MINUTE, happen: inspect },
    { ago: 20 * HOUR, happen: reportProblem },
  ];
}
