import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, type } from '../dev/jest/gestures';
import { rig, storeSession } from '../dev/jest/rig';
import { App } from './App';
import { startStoreOnce } from './redux/startStore';

afterAll(() => startStoreOnce().stop());

async function storedQueue() {
  const keys = await AsyncStorage.getAllKeys();
  return String(await AsyncStorage.multiGet(keys.filter(key => key.startsWith('queue:'))));
}

test('closing the window in mid-send loses no later change, and no shown notification', async () => {
  const { faults, requests } = rig.server;
  const order = await rig.org.addOrder();
  await storeSession(rig.org.admin);
  notifee.cancelAllNotifications.mockClear();
  async function commentInNewWindow(text: string) {
    Linking.getInitialURL.mockResolvedValueOnce(`wrenchline://work-orders/${order.id}`);
    render(<App />);
    await press('Comment');
    await type('Comment', text);
    await press('Post comment');
    await waitFor(async () => expect(await storedQueue()).toContain(text));
  }
  const posts = { on: /^POST \S+\/events/m };

  faults.add('delay', { ...posts, times: 1 });
  faults.add('fail', posts);
  await commentInNewWindow('Gasket is torn');
  await waitFor(() => expect(requests.join('\n')).toMatch(posts.on));
  screen.unmount();
  await commentInNewWindow('Part ordered');
  faults.clear();
  faults.add('fail', posts);

  await waitFor(async () => expect(await storedQueue()).not.toContain('Gasket is torn'));
  expect(await storedQueue()).toContain('Part ordered');
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});
