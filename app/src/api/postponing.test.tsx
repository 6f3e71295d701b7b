import { screen } from '@testing-library/react-native';
import { press } from '../../dev/jest/gestures';
import { renderApp, rig } from '../../dev/jest/rig';

const requestsFor = path => rig.server.requests.filter(line => line.startsWith(`GET ${path}`));

/** By then the app has heard of every earlier change too. */
async function orderReachesOverview(count) {
  await rig.org.addOrder();
  await screen.findByLabelText(`Open: ${count}`);
}

test('a covered screen fetches nothing for a change until it shows again', async () => {
  await rig.org.addTeam({ name: 'Refrigeration' });
  await renderApp({ as: rig.org.admin, open: ['Teams'] });
  await screen.findByText('Refrigeration');
  await press(/Overview/, 'tab');
  await orderReachesOverview(1);
  rig.server.requests.length = 0;

  await rig.org.addTeam({ name: 'Electrical' });
  await orderReachesOverview(2);
  expect(requestsFor('/teams')).toEqual([]);

  await press(/Teams/, 'tab');
  expect(await screen.findByText('Electrical')).toBeOnTheScreen();
  expect(requestsFor('/teams')).toHaveLength(1);
});

test('an update that the server fails is fetched again with no further change', async () => {
  await renderApp({ as: rig.org.admin });
  await orderReachesOverview(1);
  rig.server.faults.add('fail', { on: /^GET \/overview/, times: 2 });

  await rig.org.addOrder();

  expect(await screen.findByLabelText('Open: 2')).toBeOnTheScreen();
});
