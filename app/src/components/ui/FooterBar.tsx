import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Row } from './Row';
import { useBottomInset } from './useBottomInset';

interface Props {
  /** A line above the buttons. */
  note?: ReactNode;
  /** Leaves out the bar, for buttons that scroll with the page. */
  bare?: boolean;
  children: ReactNode;
}

/** The buttons pinned to the foot of a screen, in one row. */
export function FooterBar({ note, bare, children }: Props) {
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <View style={[styles.stack, !bare && [styles.bar, { paddingBottom }]]}>
      {note}
      <Row gap="md" align="stretch">
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  bar: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.bar,
    boxShadow: shadows.bar,
  },
});
