import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back whenever the way to the server may have changed. Returns how to stop. */
export type ConnectionCues = (onCue: () => void) => () => void;

export const phoneConnectionCues: ConnectionCues = onCue => {
  // NetInfo's own probe calls a third party, and takes a plant network for no network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(() => onCue());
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
