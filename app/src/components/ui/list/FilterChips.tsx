import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { FilterChip } from './FilterChip';
import type { Filter, ListControls } from './useListControls';

interface Props<Key extends string> {
  filters: readonly Filter<Key>[];
  controls: ListControls<Key>;
  /** Chips of the screen's own, which come first. */
  children?: ReactNode;
}

export function FilterChips<Key extends string>({ filters, controls, children }: Props<Key>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
      {filters.map(filter => (
        <FilterChip
          key={filter.key}
          filter={filter}
          chosen={controls.chosen[filter.key] ?? []}
          onChoose={options => controls.choose(filter.key, options)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the chips' shadows from being cut off.
  strip: { flexGrow: 0, marginVertical: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
