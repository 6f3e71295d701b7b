import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  /** For a card of rows, which bring their own height. */
  rows?: boolean;
  onPress?: () => void;
  /** What a screen reader says for a card that can be pressed; its text by default. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ rows, onPress, label, style, children }: Props) {
  const look = [styles.card, !rows && styles.padded, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: shadows.glass,
  },
  padded: { paddingVertical: spacing.lg - 2, gap: spacing.md },
});
