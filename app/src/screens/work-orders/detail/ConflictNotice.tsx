import type { WorkOrderDetail } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useOrderChanges } from '../../../hooks/useWorkOrders';

interface Props {
  order: WorkOrderDetail;
}

/** Stays until it is closed, since the toast may have come and gone in a pocket. */
export function ConflictNotice({ order }: Props) {
  const { t } = useTranslation();
  const { hasConflict, dismissConflict } = useOrderChanges(order);
  return (
    hasConflict && (
      <Notice tone="warning" message={t('workOrders.conflict')} onClose={dismissConflict} />
    )
  );
}
