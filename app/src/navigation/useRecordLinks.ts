import { StackActions } from '@react-navigation/native';
import { z } from 'zod';
import { useAppLink } from './AppLinks';
import { features } from './features';
import { useAppNavigation } from './useAppNavigation';

const paths = Object.fromEntries(
  features.flatMap(feature => Object.entries<string>(feature.links ?? {})),
);
const record = z.object({ id: z.uuid() });

/** Opens a linked record over whatever is showing, so that a half-filled form survives. */
export function useRecordLinks() {
  const navigation = useAppNavigation();
  useAppLink(paths, ({ name, params }) => {
    const { data } = record.safeParse(params);
    if (data) {
      navigation.dispatch(StackActions.push(name, data));
    }
  });
}
