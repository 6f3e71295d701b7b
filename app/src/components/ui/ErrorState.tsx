import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { CloudOffIcon, RotateCcwIcon } from '../icons';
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
  const title = t('kit.error.loadTitle');
  const retry = { label: t('common.retry'), icon: RotateCcwIcon, onPress: onRetry };
  return compact ? (
    <Row gap="md">
      <IconTile icon={CloudOffIcon} tone="muted" />
      <Titles variant="value" title={title} subtitle={describeError(error)} />
      <TextLink {...retry} />
    </Row>
  ) : (
    <EmptyState
      icon={CloudOffIcon}
      tone="danger"
      title={title}
      message={describeError(error)}
      action={retry}
    />
  );
}
