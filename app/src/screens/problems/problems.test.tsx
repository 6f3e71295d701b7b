import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { press, type } from '../../../dev/jest/gestures';
import { hasSaved, renderApp, rig, tapLink } from '../../../dev/jest/rig';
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

async function goOfflineAmong(pumpCount: number) {
  const rows = range(pumpCount).map(number => `Mill,Pump ${number},${'Plant room '.repeat(18)}`);
  await rig.org.admin.create('/imports/assets', ['Site,Name,Location', ...rows].join('\n'));
  await renderApp({ as: await rig.org.addMember('technician'), open: ['WorkOrders'] });
  await hasSaved('/assets/directory');
  rig.server.faults.add('offline');
}

async function expectToReportOn({ id }) {
  await type('What is wrong?', 'It knocks');
  await press('Send report');
  rig.server.faults.clear();
  await waitFor(async () =>
    expect((await rig.org.admin.get('/work-orders')).body.items).toMatchObject([{ assetId: id }]),
  );
}

test('with no signal, a technician finds any asset by its tag and reports a problem', async () => {
  const asset = await rig.org.addAsset({ name: 'Water heater', tag: 'WH-7' });
  await goOfflineAmong(200);

  await press('Report a problem');
  await type('Search', 'wh-7');
  await press(/^Water heater/, 'radio');

  await expectToReportOn(asset);
});

test('when not all assets fit on the phone it says so, and the label of any other still serves', async () => {
  const asset = await rig.org.addAsset({ name: 'Water heater' });
  await goOfflineAmong(1700);

  await press('Report a problem');
  await screen.findByText(/^Only 1,6\d\d of 1,701 assets/);
  await press('Close');
  tapLink(`wrenchline://assets/${asset.id}`);
  await screen.findByText('You can still report a problem.');
  await press('Report a problem');

  await expectToReportOn(asset);
});
