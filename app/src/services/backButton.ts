import { BackHandler } from 'react-native';

/** Android's Back calls `handler` instead of leaving the screen. Returns how to stop. */
export function takeBackButton(handler: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => listener.remove();
}
