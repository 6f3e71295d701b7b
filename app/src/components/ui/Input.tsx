import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, sizes, typography } from '../../theme';
import { MAX_FONT_SCALE } from './Text';

export const InSheetContext = createContext(false);

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Bare typed text. In a sheet it is the sheet's own input, which lifts the sheet over the keyboard. */
export function Input({ style, ...rest }: Props) {
  const Native = useContext(InSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Native
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    color: colors.ink,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
