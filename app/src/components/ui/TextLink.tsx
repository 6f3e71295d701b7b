import { StyleSheet } from 'react-native';
import { type ColorName, sizes, spacing } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  color?: ColorName;
  disabled?: boolean;
}

export function TextLink({ label, onPress, icon, color = 'brand', disabled }: Props) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
