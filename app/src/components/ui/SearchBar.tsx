import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Icon, SearchIcon, XIcon } from '../icons';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Row';

interface Props {
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
  /** `field` stands out on a white sheet. */
  variant?: 'glass' | 'field';
}

const LONGEST_SEARCH = 100;

export function SearchBar({ value, onChange, placeholder, variant = 'glass' }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.bar, styles[variant], focused && styles.focused]}>
      <Icon icon={SearchIcon} color="muted" size={19} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={XIcon}
          label={t('kit.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.lg - 2, borderRadius: radii.control, borderWidth: 1 },
  glass: { borderColor: colors.glassEdge, backgroundColor: colors.glass, boxShadow: shadows.glass },
  field: { borderColor: colors.edge, backgroundColor: colors.field },
  focused: { borderColor: colors.brand },
});
