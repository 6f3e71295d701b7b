import { Fragment, type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { Platform } from '../services/createServices';
import { useAppSelector } from './hooks';
import { selectScope } from './session/selectors';
import { startStore } from './startStore';

interface Props extends PropsWithChildren {
  /** Replaces parts of the phone. Read once, at mount. */
  services?: Partial<Platform>;
}

/** Mounts the app afresh for each member, so that no screen or form outlives its owner. */
function WhenRestored({ children }: PropsWithChildren) {
  const isRestored = useAppSelector(state => state.restoration.isDone);
  const scope = useAppSelector(selectScope);
  return isRestored ? <Fragment key={scope}>{children}</Fragment> : null;
}

export function StoreProvider({ services, children }: Props) {
  const [platform] = useState(services);
  const [store, setStore] = useState<ReturnType<typeof startStore>['store']>();

  useEffect(() => {
    const running = startStore(platform);
    setStore(running.store);
    return running.stop;
  }, [platform]);

  return store ? (
    <Provider store={store}>
      <WhenRestored>{children}</WhenRestored>
    </Provider>
  ) : null;
}
