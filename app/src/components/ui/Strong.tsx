import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { type ColorName, colors, fonts } from '../../theme';

interface Props {
  color?: ColorName;
  children?: ReactNode;
}

/** Heavy words inside a `Text`, at its size. */
export function Strong({ color = 'ink', children }: Props) {
  return <Text style={{ fontFamily: fonts.heavy, color: colors[color] }}>{children}</Text>;
}
