import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { ChevronDownIcon, Icon, type IconGlyph, XIcon } from '../../icons';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { fieldBox } from './fieldBox';

interface Props {
  label: string;
  required?: boolean;
  disabled?: boolean;
  hint?: string;
  error?: string;
  icon?: IconGlyph;
  placeholder?: string;
  text?: string;
  detail?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A labelled box that shows a choice and opens whatever makes it. */
export function PickerBox({
  icon,
  placeholder,
  text,
  detail,
  disabled,
  onPress,
  onClear,
  ...frame
}: Props) {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('kit.choose'));
  const clear = text && !disabled ? onClear : undefined;
  return (
    <Field {...frame}>
      <View style={styles.frame}>
        <Touchable
          aria-label={t('kit.list.chip', { name: frame.label, value: shown })}
          disabled={disabled}
          onPress={() => onPress()}
          style={[
            fieldBox.box,
            !!frame.error && fieldBox.invalid,
            disabled && fieldBox.disabled,
            clear && styles.clearable,
          ]}
        >
          {icon && <Icon icon={icon} color="brand" size={19} />}
          <Text
            variant="input"
            color={text ? 'ink' : 'muted'}
            numberOfLines={detail ? 1 : 2}
            style={styles.text}
          >
            {shown}
            {!!detail && <Text variant="meta" color="secondary">{` · ${detail}`}</Text>}
          </Text>
          {!clear && !disabled && <Icon icon={ChevronDownIcon} color="muted" size={19} />}
        </Touchable>
        {clear && (
          <View style={styles.clear}>
            <IconButton
              variant="plain"
              icon={XIcon}
              label={t('kit.clearNamed', { name: frame.label })}
              onPress={clear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  text: { flex: 1, marginVertical: spacing.sm },
  clearable: { paddingRight: sizes.target },
  clear: { position: 'absolute', right: 0 },
});
