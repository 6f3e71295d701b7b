import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import { describeError } from '../../api/describeError';
import { CloudOffIcon, RotateCcwIcon, WifiOffIcon } from '../icons';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { TextLink } from './TextLink';
import { Titles } from './Titles';

interface Props {
  error: unknown;
  onRetry: () => void;
  /** One row, for a part of a screen whose other parts are showing. */
  compact?: boolean;
}

/** For a load that failed with no saved copy to show. */
export function ErrorState({ error, onRetry, compact }: Props) {
  const { t } = useTranslation();
  const isOffline = error instanceof ApiError && error.kind === 'unreachable';
  const icon = isOffline ? WifiOffIcon : CloudOffIcon;
  const title = t(isOffline ? 'kit.error.offlineTitle' : 'kit.error.loadTitle');
  const message = describeError(error);
  const retry = { label: t('common.retry'), icon: RotateCcwIcon, onPress: onRetry };
  return compact ? (
    <Row gap="md">
      <IconTile icon={icon} tone="muted" />
      <Titles variant="value" title={title} subtitle={message} />
      <TextLink {...retry} />
    </Row>
  ) : (
    <EmptyState
      icon={icon}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={message}
      action={retry}
    />
  );
}
