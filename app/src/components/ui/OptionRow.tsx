import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Checkbox } from './Checkbox';
import { Titles } from './Titles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: IconGlyph;
  checked: boolean;
  multiple?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, icon, checked, multiple, onPress }: Props) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, checked && styles.checked]}
    >
      {icon && <Icon icon={icon} color="brand" />}
      <Titles title={label} subtitle={detail} variant="input" color={checked ? 'brand' : 'ink'} />
      <Checkbox checked={checked} round={!multiple} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.selection },
});
