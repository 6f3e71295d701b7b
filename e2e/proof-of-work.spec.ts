import { inspection } from '../dev/rig/inspection';
import { expect, test } from './fixtures';
import { button } from './phone';

test('a scheduled order is done offline with a failed step and a photo, across a restart', async ({
  server,
  org,
  phone,
  page,
}) => {
  const { id: teamId } = await org.addTeam({ name: 'Refrigeration' });
  const tomas = await org.addMember('technician', { name: 'Tomas Rivera', teamIds: [teamId] });
  await org.admin.create('/schedules', {
    title: 'Monthly cooler service',
    assetId: (await org.addAsset({ name: 'Walk-in cooler' })).id,
    checklistId: (await org.admin.create('/checklists', inspection)).id,
    teamId,
    priority: 'medium',
    assignMode: 'least_open',
    every: 1,
    unit: 'month',
    basis: 'calendar',
    firstDueAt: new Date(server.clock.now() + 60_000),
  });
  await server.pass(2 * 60_000);
  const orders = async () => (await org.admin.get('/work-orders')).body.items;
  const [{ id }] = await orders();
  const openOrder = () => page.getByRole('button', { name: 'Monthly cooler service' }).click();
  await phone.signIn(tomas);
  await phone.hasSaved(id);

  server.faults.add('offline');
  await openOrder();
  await button(page, 'Start').click();
  await expect(button(page, 'Complete')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Brush the condenser coil' }).click();
  await page.getByRole('radio', { name: 'Fail' }).click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('Split along the bottom edge.');
  await button(page, 'Record fail').click();
  await button(page, 'Enter the reading').click();
  await page.getByRole('textbox', { name: 'Reading' }).fill('3.5');
  await button(page, 'Save').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take photo').click();
  await (await chooser).setFiles(`${import.meta.dirname}/../dev/rig/gauge.jpg`);
  await expect(button(page, 'Photo 1, pending')).toBeVisible();
  await button(page, 'Complete').click();
  await page.getByRole('textbox', { name: 'Resolution note' }).fill('Serviced.');
  await button(page.getByRole('dialog'), 'Complete').click();
  await expect(page.getByRole('status')).toContainText('6 changes waiting');

  await page.goto('about:blank');
  await phone.open(`wrenchline://work-orders/${id}`);
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(button(page, 'Photo 1, pending').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );

  server.faults.clear();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0, { timeout: 40_000 });
  expect(await orders()).toMatchObject([
    { title: 'Failed check: Door seals all round', status: 'open' },
    { id, source: 'schedule', status: 'completed' },
  ]);
  expect((await org.admin.get(`/work-orders/${id}`)).body).toMatchObject({
    steps: [
      { answer: { value: true } },
      { followUp: { number: 2 } },
      { answer: { value: 3.5 } },
      {},
    ],
    photos: [{ memberName: 'Tomas Rivera' }],
  });
  await page.getByRole('link', { name: 'Follow-up #2' }).click();
  await expect(page.getByRole('heading', { name: /^Failed check/ })).toBeVisible();
});
