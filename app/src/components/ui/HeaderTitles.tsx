import { StyleSheet, View, type ViewProps } from 'react-native';
import type { TextVariant } from '../../theme';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style'> {
  title: string;
  subtitle?: string;
  variant: TextVariant;
}

export function HeaderTitles({ title, subtitle, variant, style }: Props) {
  return (
    <View style={[styles.titles, style]}>
      <Text role="heading" variant={variant} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="meta" color="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
