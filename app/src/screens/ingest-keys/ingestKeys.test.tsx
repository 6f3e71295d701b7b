import Clipboard from '@react-native-clipboard/clipboard';
import { screen, waitFor } from '@testing-library/react-native';
import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { press, type } from '../../../dev/jest/gestures';
import { renderApp, rig, tapLink } from '../../../dev/jest/rig';

test('the copied command sends a reading from a real shell, until its key is revoked', async () => {
  await rig.org.addSensor({ externalDeviceId: 'chef\'s "big" $fridge' });
  await renderApp({ as: rig.org.admin, open: ['IngestKeys'] });
  await press('New ingest key');
  await type('Name', 'Kitchen');
  await press('Create key');
  await screen.findByText(/\$fridge/);
  await press('Copy command');

  const [command] = Clipboard.setString.mock.lastCall;
  const run = async () => JSON.parse((await promisify(exec)(command)).stdout);
  expect(await run()).toMatchObject({ accepted: 1 });

  for (const step of ['Done', 'Revoke Kitchen', 'Revoke']) await press(step);
  await screen.findByText('No ingest keys yet');
  expect(await run()).toMatchObject({ code: 'unauthenticated' });
});

test('a key that arrives while a link covers its form is shown on return', async () => {
  const { id } = await rig.org.addAsset({ name: 'Boiler 1' });
  await renderApp({ as: rig.org.admin, open: ['IngestKeyForm'] });
  rig.server.faults.add('delay', { on: /^POST \/ingest-keys/ });
  await type('Name', 'Kitchen');
  await press('Create key');
  tapLink(`wrenchline://assets/${id}`);
  await screen.findAllByText('Boiler 1');
  rig.server.faults.clear();
  const button = screen.getByLabelText('Create key', { includeHiddenElements: true });
  await waitFor(() => expect(button).not.toBeBusy());

  await press('Back');

  expect(await screen.findByRole('button', { name: 'Copy command' })).toBeOnTheScreen();
});
