import { View } from 'react-native';
import { type ColorName, colors, sizes, type Tone, tones } from '../../theme';
import type { IconGlyph } from './glyphs';

interface Props {
  icon: IconGlyph;
  size?: number;
  color?: ColorName;
  /** Takes the text colour of a pastel pair instead of `color`. */
  tone?: Tone;
}

const SMALL = 16;
const SMALL_STROKE = 2.2;

/** An ornament: the control or text beside it carries the meaning for screen readers. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'ink', tone }: Props) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tone ? tones[tone].text : colors[color]}
        strokeWidth={size <= SMALL ? SMALL_STROKE : sizes.iconStroke}
      />
    </View>
  );
}
