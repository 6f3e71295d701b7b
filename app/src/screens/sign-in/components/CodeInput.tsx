import { SIGN_IN_CODE_DIGITS } from '@domain/api/accounts';
import { range } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../components/ui';
import { colors, radii, shadows, spacing } from '../../../theme';

interface Props {
  value: string;
  invalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Eight boxes drawn under one invisible input, so that pasting and autofill work. */
export function CodeInput({ value, invalid, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const cursor = isFocused ? Math.min(value.length, SIGN_IN_CODE_DIGITS - 1) : -1;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(SIGN_IN_CODE_DIGITS).map(index => (
          <Fragment key={index}>
            {index === SIGN_IN_CODE_DIGITS / 2 && <View style={styles.dash} />}
            <View
              style={[styles.box, invalid ? styles.invalid : index === cursor && styles.current]}
            >
              <Text
                variant="greeting"
                color={invalid ? 'danger' : 'brand'}
                maxFontSizeMultiplier={1.4}
              >
                {value[index]}
              </Text>
            </View>
          </Fragment>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS))}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor={colors.clear}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 1,
  },
  box: {
    flex: 1,
    maxWidth: 46,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.white,
  },
  current: { borderWidth: 2, borderColor: colors.brand, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  dash: {
    width: 10,
    height: 2,
    marginHorizontal: spacing.xxs,
    backgroundColor: colors.controlEdge,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: colors.clear },
});
