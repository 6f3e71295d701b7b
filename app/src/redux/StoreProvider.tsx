import { Fragment, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { useAppSelector } from './hooks';
import { selectScope } from './session/selectors';
import type { createStore } from './store';

interface Props extends PropsWithChildren {
  store: ReturnType<typeof createStore>;
}

/** Mounts the app afresh for each member, so that no screen or form outlives its owner. */
function WhenRestored({ children }: PropsWithChildren) {
  const isRestored = useAppSelector(state => state.restoration.isDone);
  const scope = useAppSelector(selectScope);
  return isRestored ? <Fragment key={scope}>{children}</Fragment> : null;
}

export function StoreProvider({ store, children }: Props) {
  return (
    <Provider store={store}>
      <WhenRestored>{children}</WhenRestored>
    </Provider>
  );
}
