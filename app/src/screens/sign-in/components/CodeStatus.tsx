import { SIGN_IN_CODE_LIFETIME } from '@domain/api/accounts';
import { SECOND } from '@domain/durations';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, TimerIcon } from '../../../components/icons';
import { Row, Strong, Text } from '../../../components/ui';
import { useSpoken } from '../../../hooks/useSpoken';
import { formatDuration } from '../../../utils';

interface Props {
  sentAt?: number;
  problem?: string;
}

/** What is wrong with the code, or else how long it has left. */
export function CodeStatus({ sentAt, problem }: Props) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useSpoken(problem);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const left = SIGN_IN_CODE_LIFETIME - Math.max(0, now - (sentAt ?? now));
  if (problem || left <= 0) {
    return (
      <Text role="alert" aria-live="polite" variant="meta" color="danger" align="center">
        {problem ?? t('signIn.code.expired')}
      </Text>
    );
  }

  const duration = formatDuration(left, { seconds: true });
  return (
    <Row gap="xs" style={styles.line}>
      <Icon icon={TimerIcon} color="secondary" size={16} />
      <Text variant="meta" color="secondary" style={styles.words}>
        {sentAt === undefined ? (
          t('signIn.code.lifetime', { duration })
        ) : (
          <>
            {t('signIn.code.expiresIn')} <Strong>{duration}</Strong>
          </>
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
