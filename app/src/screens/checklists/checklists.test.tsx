import { screen, waitFor } from '@testing-library/react-native';
import { inspection } from '../../../../dev/rig/inspection';
import { addCrew } from '../../../dev/jest/crew';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

const addInspection = () => rig.org.admin.create('/checklists', inspection);

test('a manager adds a step with a range to a listed checklist, and moves it up', async () => {
  const { id } = await addInspection();
  await renderApp({ as: await rig.org.addMember('manager'), open: ['Checklists'] });
  await press(/Cooler inspection/);

  await press('Add step');
  await type('What to do or check', 'Coil temperature');
  await press('Close');
  await press('Add step');
  await press('Number', 'radio');
  await type('Lowest', '-8');
  await type('Highest', '-12');
  await press('Done');
  await screen.findByText('Must not be below the lowest value');
  await type('Highest', '-2');
  await press('Done');
  await press('Move step 5 up');
  await press('Save');

  await screen.findByText('5 steps · 4 required');
  expect((await rig.org.admin.get(`/checklists/${id}`)).body.steps[3]).toMatchObject({
    label: 'Coil temperature',
    min: -8,
    max: -2,
  });
});

test('renaming a checklist keeps the steps that someone else changed meanwhile', async () => {
  const { id } = await addInspection();
  await renderApp({ as: rig.org.admin, open: ['Checklists'] });
  await press(/Cooler inspection/);
  await type('Name', 'Freezer inspection');
  await rig.org.admin.patch(`/checklists/${id}`, { steps: [{ label: 'Defrost', kind: 'tick' }] });
  await press('Save');

  await screen.findByText('Freezer inspection');
  expect((await rig.org.admin.get(`/checklists/${id}`)).body.steps).toMatchObject([
    { label: 'Defrost' },
  ]);
});

test('Complete waits for the required steps, and a reading out of range opens a follow-up', async () => {
  const { tomas, orders } = await addCrew(1, { checklistId: (await addInspection()).id });
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
  await press('Start');
  await screen.findByText('Answer 3 required steps to complete');
  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();

  await press(/Brush the condenser coil/, 'checkbox');
  await press('Pass', 'radio');
  await press('Enter the reading');
  await type('Reading', '7,5');
  await press('Close');
  await press('Enter the reading');
  await press('Record fail');

  await screen.findByRole('link', { name: 'Follow-up #2' });
  expect(screen.getAllByText(/^Tomas Rivera · /)).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Complete' })).toBeEnabled();
});

test('an answer to an order that was cancelled meanwhile is kept under Not sent', async () => {
  const { tomas, orders, cancel } = await addCrew(1, { checklistId: (await addInspection()).id });
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
  rig.server.faults.add('delay', { on: /answers/ });
  await press('Write an answer');
  await type('Answer', 'Ice on the drain line');
  await press('Save');
  await press('Enter the reading');
  await type('Reading', '3');
  await press('Save');
  await press('Pass', 'radio');
  await waitFor(() => expect(rig.server.requests.join()).toContain('answers'));

  await cancel(orders[0]);
  rig.server.faults.clear();
  await press('3 changes not sent');

  await waitFor(() => expect(screen.getAllByText(/A cancelled order can't be/).length).toBe(3));
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  expect(screen.getByText(/Answer to “Air temperature \(°C\)”/)).toBeOnTheScreen();
  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(screen.getByText('Ice on the drain line')).toBeOnTheScreen();
});

test('an archived checklist is found and restored', async () => {
  const { id } = await addInspection();
  await rig.org.admin.patch(`/checklists/${id}`, { archived: true });
  await renderApp({ as: rig.org.admin, open: ['Checklists'] });
  await press('Archived checklists');
  await press(/Cooler inspection/);
  await press('Restore');
  expect(await screen.findByRole('button', { name: 'Archive checklist' })).toBeOnTheScreen();
});

test("a step's unsaved words outlast a visit to another step", async () => {
  const { tomas, orders } = await addCrew(1, { checklistId: (await addInspection()).id });
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
  await press('Write an answer');
  await type('Answer', 'Ice on the drain line');
  for (const step of ['Close', 'Enter the reading', 'Close', 'Write an answer']) await press(step);

  expect(await screen.findByLabelText('Answer')).toHaveDisplayValue('Ice on the drain line');
});

test('a step opens again on the answer that someone else has given since', async () => {
  const { tomas, orders } = await addCrew(1, { checklistId: (await addInspection()).id });
  const [{ id, steps }] = orders;
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id }] });
  await press('Enter the reading');
  await press('Close');
  await rig.org.admin.create(`/work-orders/${id}/answers`, { stepId: steps[2].id, value: 3 });

  await press(/Air temperature/);
  expect(await screen.findByLabelText('Reading')).toHaveDisplayValue('3');
});

test('leaving with two unsaved answers asks once each time', async () => {
  const { tomas } = await addCrew(1, { checklistId: (await addInspection()).id, title: 'Inspect' });
  await renderApp({ as: tomas, open: ['WorkOrders'] });
  for (const step of [/Inspect/, 'Write an answer']) await press(step);
  await type('Answer', 'Ice on the drain line');
  for (const step of ['Close', 'Enter the reading']) await press(step);
  await type('Reading', '4');
  for (const step of ['Close', 'Back']) await press(step);

  expect(await screen.findAllByRole('button', { name: 'Keep editing' })).toHaveLength(1);
  for (const step of ['Keep editing', 'Back', 'Discard']) await press(step);
  expect(await screen.findByText('1 order')).toBeOnTheScreen();
});
