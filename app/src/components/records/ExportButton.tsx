import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useShareFile } from '../../hooks/useShareFile';
import { useTime } from '../../hooks/useTime';
import { colors, sizes } from '../../theme';
import { ShareIcon } from '../icons';
import { IconButton, MenuRow } from '../ui';

interface Props {
  label: string;
  /** With today's date, this names the file. */
  title: string;
  path: string;
  query: object;
  /** A row for a menu, in place of a button for a header. */
  inMenu?: boolean;
}

/** Shares a list as CSV. */
export function ExportButton({ label, title, inMenu, ...request }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const [share, { isSharing }] = useShareFile();
  const dated = `${title} ${time.pattern(time.now, 'YYYY-MM-DD')}`;
  const control = {
    icon: ShareIcon,
    label,
    onPress: () => share({ ...request, title: dated, format: 'csv' }),
  };
  const spinner = isSharing && (
    <ActivityIndicator
      aria-label={t('exporting.preparing')}
      color={colors.brand}
      style={styles.busy}
    />
  );

  if (inMenu) {
    return <MenuRow {...control} disabled={isSharing} trailing={spinner} />;
  }
  return spinner || <IconButton {...control} />;
}

const styles = StyleSheet.create({
  busy: { width: sizes.target, height: sizes.target },
});
