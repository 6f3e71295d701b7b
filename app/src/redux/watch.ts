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

  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next !== value) {
      value = next;
      cleanUp?.();
      cleanUp = effect(value);
    }
  });
  cleanUp = effect(value);

  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
