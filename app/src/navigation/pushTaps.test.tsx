import notifee, { EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addCrew } from '../../dev/jest/crew';
import { press, type } from '../../dev/jest/gestures';
import { renderApp } from '../../dev/jest/rig';

const [reportEvent] = notifee.onForegroundEvent.mock.lastCall;

test('the notification that launches the app opens its order and is marked read', async () => {
  const { tomas } = await addCrew(1);
  const inbox = async () => (await tomas.get('/notifications')).body.items;
  const [data] = await inbox();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data } });

  await renderApp({ as: tomas });

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  await waitFor(async () => expect(await inbox()).toMatchObject([{ read: true }]));
});

test('a notification opens its order over the one on screen, whose typed words are kept', async () => {
  const { tomas, orders } = await addCrew(2);
  const { items } = (await tomas.get('/notifications')).body;
  const data = items.find(item => item.targetId === orders[1].id);
  await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
  await press('Comment');
  await type('Comment', 'The belt is worn through');

  await act(() => reportEvent({ type: EventType.PRESS, detail: { notification: { data } } }));
  await screen.findByText('#2');
  await press('Back');
  await press('Comment');

  expect(await screen.findByDisplayValue('The belt is worn through')).toBeOnTheScreen();
});
