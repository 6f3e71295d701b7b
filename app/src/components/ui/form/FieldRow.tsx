import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { spacing } from '../../../theme';

interface Props {
  children: ReactNode;
}

/** Short fields side by side, or one above the other when there is no room. */
export function FieldRow({ children }: Props) {
  const isCramped = useIsCramped();
  return (
    <View style={isCramped ? styles.stack : styles.row}>
      {Children.map(
        children,
        child => child && <View style={!isCramped && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.lg - 2 },
  cell: { flex: 1 },
});
