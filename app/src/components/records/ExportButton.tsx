import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShareFile } from '../../hooks/useShareFile';
import { colors, sizes, spacing } from '../../theme';
import { ShareIcon } from '../icons';
import { IconButton, TextLink, useTime } from '../ui';

interface Props {
  label: string;
  /** With today's date, this names the file. */
  title: string;
  path: string;
  query: object;
  /** A link for a list's count line, in place of a button for its header. */
  inline?: boolean;
}

/** Shares a list as CSV. */
export function ExportButton({ label, title, inline, ...request }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const [share, { isSharing }] = useShareFile();
  const dated = `${title} ${time.pattern(time.now, 'YYYY-MM-DD')}`;
  const Control = inline ? TextLink : IconButton;

  return (
    <View style={inline && styles.inline}>
      {isSharing ? (
        <ActivityIndicator
          aria-label={t('exporting.preparing')}
          color={colors.brand}
          style={styles.busy}
        />
      ) : (
        <Control
          icon={ShareIcon}
          label={label}
          onPress={() => share({ ...request, title: dated, format: 'csv' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { marginVertical: -spacing.md - 1, marginLeft: 'auto' },
  busy: { width: sizes.target, height: sizes.target },
});
