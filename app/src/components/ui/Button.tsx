import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii, shadows, sizes, spacing } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'inverse',
  quiet: 'ink',
  glass: 'brand',
  dashed: 'brand',
  danger: 'inverse',
  dangerQuiet: 'danger',
} as const satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  /** `stacked` puts the icon above the label, for three actions in one bar. */
  size?: 'large' | 'small' | 'stacked';
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** Its share of the spare width in a row. */
  grow?: number;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  grow,
  loading = false,
  disabled,
  style,
}: Props) {
  const color = TEXT_COLORS[variant];
  const iconSize = size === 'small' ? 18 : sizes.icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        grow !== undefined && [styles.shared, { flexGrow: grow }],
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={iconSize} />
      )}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={color}
        align="center"
        style={styles.shared}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  shared: { flexShrink: 1 },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.target, borderRadius: radii.control },
  stacked: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'column',
    flexBasis: 0,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  primary: { backgroundColor: colors.brand, boxShadow: shadows.button },
  quiet: { backgroundColor: colors.quiet, borderColor: colors.edge },
  glass: { backgroundColor: colors.card, borderColor: colors.cardEdge, boxShadow: shadows.glass },
  dashed: {
    backgroundColor: colors.brandTile,
    borderColor: colors.selectionEdge,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
  danger: { backgroundColor: colors.danger },
  dangerQuiet: { backgroundColor: colors.dangerFill, borderColor: colors.dangerEdge },
});
