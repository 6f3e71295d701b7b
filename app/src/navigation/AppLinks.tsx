import { getStateFromPath } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { Linking } from 'react-native';

const SCHEME = /^wrenchline:\/\//i;

interface Link {
  name: string;
  params: unknown;
  /** Leaves the link waiting again, for the screens that are about to be mounted. */
  putBack: () => void;
}

const WaitingLink = createContext({
  url: null as string | null,
  setUrl: (_url: string | null) => {},
});

/** Holds the latest `wrenchline://` link until a screen takes it, through sign-in if need be. */
export function AppLinks({ children }: PropsWithChildren) {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then(initial => setUrl(newer => newer ?? initial));
    const subscription = Linking.addEventListener('url', event => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  const waiting = useMemo(() => ({ url, setUrl }), [url]);
  return <WaitingLink value={waiting}>{children}</WaitingLink>;
}

/**
 * Takes the waiting link once it matches one of `paths`, such as `{ Join: 'join' }`. Anyone can
 * write a link, so `follow` has to check its parameters.
 */
export function useAppLink(paths: Record<string, string>, follow: (link: Link) => void) {
  const { url, setUrl } = useContext(WaitingLink);

  const offer = useEffectEvent((path: string) => {
    const route = getStateFromPath(path, { screens: paths })?.routes[0];
    if (route && Object.hasOwn(paths, route.name)) {
      setUrl(null);
      follow({ name: route.name, params: route.params, putBack: () => setUrl(url) });
    }
  });

  useEffect(() => {
    if (url) {
      offer(url.replace(SCHEME, ''));
    }
  }, [url]);
}
