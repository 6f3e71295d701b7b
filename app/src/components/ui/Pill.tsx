import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconGlyph } from '../icons';
import { Dot } from './Dot';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  size?: 'small' | 'large';
  icon?: IconGlyph;
  dot?: boolean;
}

export function Pill({ label, tone = 'neutral', size = 'small', icon, dot }: PillProps) {
  return (
    <View
      style={[
        styles.pill,
        styles[size],
        { backgroundColor: tones[tone].fill },
        tone === 'selected' && styles.edged,
      ]}
    >
      {dot && <Dot tone={tone} />}
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      <Text
        variant={size === 'large' ? 'meta' : 'pill'}
        weight="heavy"
        tone={tone}
        numberOfLines={1}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    borderRadius: radii.round,
  },
  small: { minHeight: 22, paddingHorizontal: spacing.md - 2 },
  // Large pills sit on the page itself, where a pale fill alone would not show.
  large: {
    minHeight: 26,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.pillEdge,
  },
  edged: { borderWidth: 1, borderColor: colors.selectionEdge },
});
