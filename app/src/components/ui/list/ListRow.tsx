import { isEqualWith } from 'es-toolkit';
import { isValidElement, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

interface Props {
  gap: keyof typeof spacing;
  children: ReactElement | null;
}

function RowFrame({ gap, children }: Props) {
  return <View style={[styles.row, { paddingBottom: spacing[gap] }]}>{children}</View>;
}

const drawsTheSame = (before: unknown, after: unknown): boolean =>
  isEqualWith(before, after, (a, b) =>
    isValidElement(a) && isValidElement(b)
      ? a.type === b.type && a.key === b.key && drawsTheSame(a.props, b.props)
      : undefined,
  );

/**
 * Redraws only when its content has changed. That is judged by value, because a refetch makes new
 * objects of all rows that have moved. A handler among the props must keep its identity.
 */
export const ListRow = memo(RowFrame, drawsTheSame);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
