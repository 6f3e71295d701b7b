import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { CloudOffIcon, RotateCcwIcon } from '../icons';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** For a load that failed with no saved copy to show. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOffIcon}
      tone="danger"
      title={t('kit.error.loadTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: RotateCcwIcon, onPress: onRetry }}
    />
  );
}
