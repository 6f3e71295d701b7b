import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { colors, spacing, typography } from '../../../theme';
import { Icon, type IconGlyph } from '../../icons';
import { Input } from '../Input';
import { Text } from '../Text';
import { Field } from './Field';
import { fieldBox } from './fieldBox';

export interface InputOptions extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  icon?: IconGlyph;
  /** A unit after the text. */
  suffix?: string;
}

interface Props extends InputOptions {
  ref?: Ref<TextInput>;
  label: string;
  required?: boolean;
  disabled?: boolean;
  hint?: string;
  error?: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A labelled box to type in, for text that is kept outside a form too. */
export function InputBox({
  label,
  required,
  disabled,
  hint,
  error,
  icon,
  suffix,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <View
        style={[
          fieldBox.box,
          focused && !error && fieldBox.focused,
          !!error && fieldBox.invalid,
          disabled && fieldBox.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="brand" size={19} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          // iOS leaves a text area under the keyboard if it scrolls by itself, so it grows instead.
          scrollEnabled={input.multiline ? false : undefined}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[input.multiline && styles.area, disabled && styles.disabled]}
        />
        {!!suffix && <Text color="muted">{suffix}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: 104,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  disabled: { color: colors.muted },
});
