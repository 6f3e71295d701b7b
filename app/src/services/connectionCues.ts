import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back whenever the way to the server may have changed. Returns how to stop. */
export type ConnectionCues = (onCue: () => void) => () => void;

// NetInfo's own probe calls a third party, and takes a plant network for no network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneConnectionCues: ConnectionCues = onCue => {
  let lastNetwork: string | undefined;
  // NetInfo also reports the present state, and every change of signal strength.
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (lastNetwork !== undefined && network !== lastNetwork) {
      onCue();
    }
    lastNetwork = network;
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      onCue();
    }
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
};
