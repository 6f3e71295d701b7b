import type { TextProps } from 'react-native';
import { Text } from './Text';

/** A quiet, centred line under a list, a form or a page. */
export function Footnote(props: TextProps) {
  return <Text {...props} variant="meta" color="secondary" align="center" />;
}
