import notifee from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { addCrew } from '../../dev/jest/crew';
import { renderApp } from '../../dev/jest/rig';

test('the notification that launches the app opens its order and is marked read', async () => {
  const { tomas } = await addCrew(1);
  const inbox = async () => (await tomas.get('/notifications')).body.items;
  const [data] = await inbox();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data } });

  await renderApp({ as: tomas });

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  await waitFor(async () => expect(await inbox()).toMatchObject([{ read: true }]));
});
