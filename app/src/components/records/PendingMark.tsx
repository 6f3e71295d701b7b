import { useTranslation } from 'react-i18next';
import { ClockIcon } from '../icons';
import { IconText } from '../ui';

/** Marks what the server has yet to hear of. */
export function PendingMark() {
  const { t } = useTranslation();
  return (
    <IconText icon={ClockIcon} color="queued">
      {t('workOrders.pending')}
    </IconText>
  );
}
