import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii, shadows, sizes } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface Props {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  /** `plain` has no square behind it, for use inside a field or a card. */
  variant?: 'glass' | 'plain';
  color?: ColorName;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  color,
  badge = 0,
  disabled,
}: Props) {
  const glass = variant === 'glass';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, glass && styles.glass]}
    >
      <Icon icon={icon} color={color ?? (glass ? 'ink' : 'muted')} size={glass ? 21 : 18} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
    boxShadow: shadows.glass,
  },
  badge: { position: 'absolute', top: -6, right: -5 },
});
