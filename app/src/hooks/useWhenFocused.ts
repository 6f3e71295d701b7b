import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * For leaving a screen after a save. A link or a notification may have covered it meanwhile, so the
 * step waits until it shows again, and is dropped if the user has left.
 */
export function useWhenFocused() {
  const navigation = useNavigation();

  return useCallback(
    (step: () => void) => {
      if (navigation.isFocused()) {
        return step();
      }
      const stop = navigation.addListener('focus', () => {
        stop();
        step();
      });
    },
    [navigation],
  );
}
