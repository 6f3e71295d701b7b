import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** Takes both columns. */
  wide?: boolean;
  children: ReactNode;
}

/** A label over its value in a `FactGrid`, and nothing when there is no value. */
export function Fact({ label, wide, children }: Props) {
  if (!children) {
    return null;
  }
  return (
    <View style={[styles.fact, wide && styles.wide]}>
      <Text variant="caption" color="slate">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text selectable variant={wide ? 'prose' : 'value'}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { width: '48.5%', gap: spacing.xs },
  wide: { width: '100%' },
});
