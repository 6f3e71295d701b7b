import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useConnection';
import { Pill } from './Pill';

/** "Live" promises that the screen updates by itself; "Online" only that the server answers. */
export function ConnectionPill() {
  const { t } = useTranslation();
  const { isOnline, isLive } = useConnection();
  return isOnline ? (
    <Pill
      dot
      size="large"
      tone="live"
      label={t(isLive ? 'kit.connection.live' : 'kit.connection.online')}
    />
  ) : (
    <Pill dot size="large" tone="warning" label={t('kit.connection.offline')} />
  );
}
