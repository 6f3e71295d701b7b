import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';
import type { Scene } from '../../../dev/rig/scene';
import type { StandIn } from '../../../dev/stand-in/stand-in';
import { Gate } from '../../src/navigation/Gate';
import { useAppNavigation, useOpenTab } from '../../src/navigation/useAppNavigation';
import { Providers } from '../../src/Providers';
import { signIn } from '../../src/redux/session/thunks';
import { startProcess } from './startProcess';

/** Importing this file gives each test its own stand-in, with one organisation on it. */
export const rig = {} as { server: StandIn; org: Scene };

beforeEach(async () => {
  const built = await globalThis.loadStandIn();
  rig.server = await built.startStandIn();
  rig.org = await built.Scene.create(rig.server);
});

afterEach(async () => {
  cleanup();
  await rig.server.stop();
});

export async function addOrganization(name: string): Promise<Scene> {
  return (await globalThis.loadStandIn()).Scene.create(rig.server, name);
}

/** Leaves the phone's storage as it is after this person has signed in with a mailed code. */
export async function storeSession({ email }: { email: string }) {
  const { server } = rig;
  const { store, kill } = startProcess();
  await server.anonymous.create('/auth/email/start', { email });
  await store.dispatch(signIn({ serverUrl: server.address, email }, server.codeSentTo(email)));
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:session')).toContain(email));
  kill();
}

/** Hands a `wrenchline://` link to the running app. */
export function tapLink(url: string) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

interface Options {
  /** Who is signed in. Without it the app starts from what the phone holds, as after a restart. */
  as?: { email: string };
  /** The tab or screen to go to, with its parameters. */
  open?: [name: string, params?: object];
  /** Shown as the only screen, instead of the app's own. */
  only?: ReactElement;
}

const Stack = createNativeStackNavigator();

export async function renderApp({ as, open, only }: Options = {}) {
  if (as) {
    await storeSession(as);
  }

  let controls;
  function Controls() {
    controls = { navigation: useAppNavigation(), openTab: useOpenTab() };
    return null;
  }

  const { store, kill } = startProcess();
  function KilledAtUnmount({ children }) {
    useEffect(() => kill, []);
    return <Providers store={store}>{children}</Providers>;
  }

  const app = render(
    <KilledAtUnmount>
      <Controls />
      {only ? (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Only">{() => only}</Stack.Screen>
        </Stack.Navigator>
      ) : (
        <Gate />
      )}
    </KilledAtUnmount>,
  );
  await waitFor(() => expect(controls?.navigation.isReady()).toBe(true));

  if (open) {
    const { navigation, openTab } = controls;
    const isPushed = navigation.getRootState().routeNames.includes(open[0]);
    act(() => (isPushed ? navigation.navigate(...open) : openTab(...open)));
  }
  return app;
}

/** Waits until the phone's storage holds the reply from `path`. */
export const hasSaved = (path: string) =>
  waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain(path));

/** Mends the server and taps Retry in one step, or the app may fetch again by itself in between. */
export const retryLoad = () =>
  waitFor(() => {
    const retry = screen.getByRole('button', { name: 'Retry', disabled: false });
    rig.server.faults.clear();
    fireEvent.press(retry);
  });
