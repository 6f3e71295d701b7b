import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, type TextVariant } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
}

/** A name over a quieter line, taking the free width of a row. */
export function Titles({ title, subtitle, variant = 'cardTitle', color }: Props) {
  return (
    <View style={styles.titles}>
      <Text variant={variant} color={color} numberOfLines={variant === 'headline' ? undefined : 2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: spacing.xxs },
});
