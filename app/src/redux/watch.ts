import type { AppStore, RootState, Stop } from './types';

export const stopAll =
  (stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

/** `useEffect` for the store: runs `effect` now, and again whenever the selected value changes. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => Stop | void,
): Stop {
  let value = select(store.getState());
  let cleanUp: Stop | void;
  let isStopped = false;

  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    // Redux still calls a listener for the action during which it unsubscribed.
    if (next !== value && !isStopped) {
      value = next;
      cleanUp?.();
      cleanUp = effect(value);
    }
  });
  cleanUp = effect(value);

  return () => {
    isStopped = true;
    unsubscribe();
    cleanUp?.();
  };
}
