import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '../../../dev/jest/gestures';
import { addOrganization, hasSaved, renderApp, rig, tapLink } from '../../../dev/jest/rig';
import { sharedFile } from '../../../dev/jest/shareSheet';

const STRANGE_ORG = '5d2f6a52-52a4-4b0c-9d53-0f1f6f3f7a11';
const TOKEN_LIFE = 16 * 60_000;

const linkTo = (asset, org = rig.org.id, server = 'quay.example') =>
  `wrenchline://assets/${asset.id}?org=${org}&server=${encodeURIComponent(server)}`;

test("an asset's label is shared as a PDF, even when the access token has run out", async () => {
  const { id } = await rig.org.addAsset({ name: 'Pump 2/3' });
  await renderApp({ as: rig.org.admin, open: ['AssetDetail', { id }] });
  await press('Print label');
  await press(/^Label sheet/);
  await press(/A4, 8 labels/, 'radio');
  await type('Start at label', '9');
  await screen.findByText('Enter a number from 1 to 8.');
  await type('Start at label', '5');
  await rig.server.pass(TOKEN_LIFE);
  await press('Share PDF');

  expect(await sharedFile()).toEqual({
    name: 'Labels-Pump-2-3.pdf',
    type: 'application/pdf',
    text: expect.stringMatching(/^%PDF/),
  });
  expect(rig.server.requests).toContain(`GET /labels.pdf?assetId=${id}&startAt=5&stock=a4_8`);
});

test("a site's labels are counted, and a failed or hijacked download is never shared", async () => {
  const site = await rig.org.addSite({ name: 'Mill' });
  await Promise.all(
    [site.id, site.id, undefined].map(siteId => rig.org.addAsset(siteId && { siteId })),
  );
  await renderApp({ as: rig.org.admin, open: ['Labels', {}] });
  await screen.findByText('3 labels');
  await press(/^Site/);
  await press('Mill', 'radio');
  await screen.findByText('2 labels');

  rig.server.faults.add('fail', { on: /labels/, times: 1 });
  await press('Share PDF');
  await screen.findByText('The file wasn’t shared');
  rig.server.faults.add('captive-portal', { on: /labels/, times: 1 });
  await press('Retry');
  await screen.findByText(/^Something other than your Wrenchline server/);
  await press('Retry');
  expect(await sharedFile()).toMatchObject({
    name: 'Labels-Mill.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});

test("a label's link starts the app on a saved asset with no signal", async () => {
  const asset = await rig.org.addAsset({ tag: 'QH-014' });
  const technician = await rig.org.addMember('technician');
  const app = await renderApp({ as: technician, open: ['AssetDetail', { id: asset.id }] });
  await hasSaved(`/assets/${asset.id}`);
  app.unmount();

  rig.server.faults.add('offline');
  Linking.getInitialURL.mockResolvedValueOnce(linkTo(asset));
  await renderApp();
  expect(await screen.findByText('QH-014')).toBeOnTheScreen();
});

test("a link moves to the account's other organisation, and asks first over an open screen", async () => {
  const mill = await addOrganization('Mill Lane');
  const [here, there] = await Promise.all([
    rig.org.addAsset({ tag: 'HERE' }),
    mill.addAsset({ tag: 'THERE' }),
  ]);
  const { id } = await mill.admin.create('/invitations', {
    email: rig.org.admin.email,
    role: 'technician',
  });
  await rig.org.admin.create(`/invitations/${id}/accept`, {});
  await renderApp({ as: rig.org.admin });

  tapLink(linkTo(there, mill.id));
  await screen.findByText('THERE');
  tapLink(linkTo(here));
  await screen.findByText('That belongs to Alder Quay');
  await press('Switch');
  expect(await screen.findByText('HERE')).toBeOnTheScreen();
});

test('a link for another server or organisation says so, and asks for nothing', async () => {
  const asset = { id: STRANGE_ORG };
  await renderApp({ as: rig.org.admin });
  tapLink(linkTo(asset, STRANGE_ORG, 'mill.example'));
  await screen.findByText(/^It is kept on mill.example/);
  tapLink(linkTo(asset, STRANGE_ORG, rig.server.address.replace('http://', '')));
  await screen.findByText('That belongs to another organisation');
  expect(rig.server.requests.join()).not.toContain(asset.id);
});
