import { screen, waitFor } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { addCrew } from '../../../dev/jest/crew';
import { openFromMore, press, pressTwice } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';
import { files } from '../../../dev/phoneFiles';

const filesAre = paths => waitFor(() => expect([...files.keys()]).toEqual(paths));

async function openOrder() {
  const { tomas, orders } = await addCrew(1);
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
  return async () => (await rig.org.admin.get(`/work-orders/${orders[0].id}`)).body.photos;
}

test('a photo waits in lasting storage, leaves no file once sent, and opens in the viewer', async () => {
  const onServer = await openOrder();
  rig.server.faults.add('delay', { on: /^POST .*photos/ });
  await pressTwice('Take photo');
  await screen.findByRole('button', { name: 'Photo 1, pending' });
  expect(launchCamera).toHaveBeenCalledTimes(1);
  await filesAre([expect.stringMatching(/^\/documents\//)]);

  rig.server.faults.clear();
  await press('Photo 1');
  await screen.findByRole('img', { name: 'Photo 1' });
  await filesAre([]);
  expect(await onServer()).toHaveLength(1);

  await press('Remove photo');
  await press('Remove');
  await waitFor(async () => expect(await onServer()).toHaveLength(0));
});

test('a photo that is removed during its upload does not arrive', async () => {
  const onServer = await openOrder();
  rig.server.faults.add('delay', { on: /^POST .*photos/ });
  await press('Take photo');
  await press('Photo 1, pending');
  await waitFor(() => expect(rig.server.requests.join()).toContain('/photos?'));
  await press('Remove photo');
  await press('Remove');
  await filesAre([]);

  await press('Take photo');
  await screen.findByRole('button', { name: 'Photo 1, pending' });
  rig.server.faults.clear();

  await filesAre([]);
  expect(await onServer()).toHaveLength(1);
});

test('a file that is no image is refused in words, and discarding it deletes it', async () => {
  await openOrder();
  files.set('/cache/notes.jpg', new Blob(['Not a picture']));
  launchCamera.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/notes.jpg' }] });
  await press('Take photo');
  await press('Review');
  await screen.findByText(/not a JPEG, PNG or WebP image/);
  expect(files.size).toBe(1);

  await press('Discard');
  await press('Yes, discard');
  await filesAre([]);
});

test('discarding unsent changes at sign-out deletes their photos', async () => {
  await openOrder();
  rig.server.faults.add('fail', { on: /^POST .*photos/ });
  await press('Take photo');
  await screen.findByRole('button', { name: 'Photo 1, pending' });
  await press('Back');
  await openFromMore('Settings');
  await press('Sign out');
  await press(/^Discard/);
  await filesAre([]);
});

test('a refused camera stays shut, and the settings are offered', async () => {
  await openOrder();
  launchCamera.mockClear();
  request.mockResolvedValueOnce('blocked');
  await press('Take photo');
  await screen.findByText(/^Allow Wrenchline to use the camera/);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(launchCamera).not.toHaveBeenCalled();
});
