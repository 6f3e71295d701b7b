import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MOST = 99;

/** A red count, capped at "99+", and nothing at zero. */
export function Badge({ count, style }: Props) {
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="small"
        weight="heavy"
        color="inverse"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});
