import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../dev/jest/gestures';
import { hasSaved, renderApp, rig } from '../../../dev/jest/rig';
import { files } from '../../../dev/phoneFiles';

test('a problem reported offline with a photo outlasts a restart and a lost reply', async () => {
  const { org, server } = rig;
  const { id } = await org.addAsset();
  const app = await renderApp({
    as: await org.addMember('technician'),
    open: ['AssetDetail', { id }],
  });
  await press('Report a problem');
  server.faults.add('offline');
  await type('What is wrong?', 'Water under the door');
  await press('From library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await press('Send report');
  await screen.findByText('Pending');

  app.unmount();
  server.faults.clear();
  server.faults.add('drop-reply', { on: /problems/, times: 1 });
  await renderApp();

  await waitFor(() => expect(files.size).toBe(0));
  const { items } = (await org.admin.get('/work-orders')).body;
  expect(items).toMatchObject([{ title: 'Water under the door', assetId: id, assigneeId: null }]);
  expect((await org.admin.get(`/work-orders/${items[0].id}`)).body.photos).toHaveLength(1);
});

test('a technician reports a problem from My Work, choosing its asset with no signal', async () => {
  const { org } = rig;
  const { id } = await org.addAsset({ name: 'Boiler 1' });
  await renderApp({ as: await org.addMember('technician'), open: ['WorkOrders'] });
  await hasSaved('/assets');
  rig.server.faults.add('offline');

  await press('Report a problem');
  await press(/^Boiler 1/, 'radio');
  await type('What is wrong?', 'It knocks');
  await press('Send report');
  rig.server.faults.clear();

  await waitFor(async () =>
    expect((await org.admin.get('/work-orders')).body.items).toMatchObject([{ assetId: id }]),
  );
});
