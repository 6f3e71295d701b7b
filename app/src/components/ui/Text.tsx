import { Text as NativeText, type TextProps } from 'react-native';
import {
  type ColorName,
  colors,
  fonts,
  type FontWeight,
  type TextVariant,
  type Tone,
  tones,
  typography,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the text colour of a pastel pair instead of `color`. */
  tone?: Tone;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'ink',
  tone,
  weight,
  align,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
