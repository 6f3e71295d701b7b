import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The scrolling part of a screen that is not a list, with the gutters and gaps set. */
export function ScrollBody({ onRefresh, children }: Props) {
  const bottomInset = useBottomInset();
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xxl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
