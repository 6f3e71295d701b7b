import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useTime';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatAge } from '../../utils';
import { ChevronRightIcon, CloudOffIcon, Icon, WifiOffIcon } from '../icons';
import { Row } from './Row';
import { Strong } from './Strong';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** When the copy on screen came from the server. */
  savedAt?: number;
}

function OfflineLine({ savedAt }: Props) {
  const { t } = useTranslation();
  const { isOnline, waitingCount } = useConnection();
  const now = useNow();
  if (isOnline) {
    return null;
  }
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOffIcon} color="queued" size={17} />
      <Text variant="meta" color="queued" style={styles.message}>
        <Strong color="queued">{t('kit.connection.offline')}</Strong>
        {savedAt !== undefined &&
          ` · ${t('kit.connection.saved', { age: formatAge(savedAt, now) })}`}
      </Text>
      {waitingCount > 0 && (
        <Text variant="meta" weight="heavy" color="queued" align="right" style={styles.waiting}>
          {t('kit.connection.waiting', { count: waitingCount })}
        </Text>
      )}
    </Row>
  );
}

function NotSentLine({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.dispatch(CommonActions.navigate('NotSent'))}>
      <Row style={[styles.banner, styles.notSent]}>
        <Icon icon={CloudOffIcon} color="danger" size={17} />
        <Text variant="meta" weight="heavy" color="danger" style={styles.message}>
          {t('notSent.count', { count })}
        </Text>
        <Icon icon={ChevronRightIcon} color="danger" size={17} />
      </Row>
    </Touchable>
  );
}

/**
 * Shows while the server can't be reached, or has turned down a queued change.
 * It brings its own gutters, to sit under a header.
 */
export function OfflineBanner({ savedAt }: Props) {
  const { notSentCount } = useConnection();
  return (
    <>
      <OfflineLine savedAt={savedAt} />
      {notSentCount > 0 && <NotSentLine count={notSentCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.queuedEdge,
    backgroundColor: colors.queuedFill,
  },
  notSent: {
    minHeight: sizes.target,
    borderColor: colors.dangerEdge,
    backgroundColor: colors.dangerFill,
  },
  message: { flex: 1 },
  waiting: { maxWidth: '42%' },
});
