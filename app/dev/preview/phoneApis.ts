// The parts of React Native that the app uses and react-native-web lacks.
import { BackHandler, Linking, TextInput } from 'react-native';

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
) {
  window.addEventListener(type, listener);
  return { remove: () => window.removeEventListener(type, listener) };
}

// An app link goes after the hash, and is used up like a tap on one: a reload doesn't repeat it.
const linkIn = (address: string) => new URL(address).hash.slice(1);
const forgetLink = () => history.replaceState(null, '', location.pathname);
const launchLink = linkIn(location.href) || null;
forgetLink();
listen('hashchange', forgetLink);

Object.assign(Linking, {
  getInitialURL: async () => launchLink,
  addEventListener: (_type: 'url', handler: (event: { url: string }) => void) =>
    listen('hashchange', event => handler({ url: linkIn(event.newURL) })),
  openSettings: async () => console.info('A phone opens its system settings here.'),
});

// Escape is Android's Back button: the newest handler that claims the press ends it.
const backHandlers = new Set<() => boolean>();
listen('keydown', event => {
  if (event.key === 'Escape') {
    [...backHandlers].reverse().some(handler => handler());
  }
});

Object.assign(BackHandler, {
  addEventListener(_type: 'hardwareBackPress', handler: () => boolean) {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  },
});

Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
