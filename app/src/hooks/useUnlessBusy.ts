import { useRef } from 'react';

/**
 * Runs a task unless the one before is still under way, since a second tap can arrive before its
 * button is drawn as busy.
 */
export function useUnlessBusy() {
  const isBusy = useRef(false);

  return async <Result>(task: () => Promise<Result>): Promise<Result | undefined> => {
    if (isBusy.current) {
      return undefined;
    }
    isBusy.current = true;
    try {
      return await task();
    } finally {
      isBusy.current = false;
    }
  };
}
