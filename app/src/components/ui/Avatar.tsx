import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones } from '../../theme';
import { initialsOf } from '../../utils';
import { Text } from './Text';

const SIZES = {
  tiny: { side: 22, variant: 'small', letters: 1 },
  small: { side: 27, variant: 'small', letters: 2 },
  large: { side: 44, variant: 'button', letters: 2 },
} as const;

interface Props {
  name: string;
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** People cards lead with a `tile`. */
  shape?: 'round' | 'tile';
}

export function Avatar({ name, size = 'small', tone = 'solid', shape = 'round' }: Props) {
  const { side, variant, letters } = SIZES[size];
  const borderRadius = shape === 'round' ? radii.round : radii.control;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: side, height: side, borderRadius, backgroundColor: tones[tone].fill },
      ]}
    >
      <Text variant={variant} weight="heavy" tone={tone} allowFontScaling={false}>
        {initialsOf(name).slice(0, letters).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
