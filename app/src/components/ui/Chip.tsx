import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { ChevronDownIcon, Icon } from '../icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  opens?: boolean;
}

export function Chip({ label, onPress, selected = false, opens }: Props) {
  const color = selected ? 'inverse' : 'inkSoft';
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="meta" weight="heavy" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {opens && <Icon icon={ChevronDownIcon} color={color} size={15} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.glass,
    boxShadow: shadows.glass,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
