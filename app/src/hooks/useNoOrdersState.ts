import { useTranslation } from 'react-i18next';
import { ClipboardListIcon, PlusIcon } from '../components/icons';
import type { EmptyStateProps } from '../components/ui';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCan } from './useSession';

/** "No work orders yet", with Create for those who may. */
export function useNoOrdersState(assetId?: string): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useCan('manageOrders');
  return {
    icon: ClipboardListIcon,
    title: t('workOrders.list.emptyTitle'),
    message: t(
      canCreate ? 'workOrders.list.emptyForManagers' : 'workOrders.list.emptyForTechnicians',
    ),
    action: canCreate
      ? {
          label: t('workOrders.form.create'),
          icon: PlusIcon,
          onPress: () => navigation.navigate('WorkOrderForm', { assetId }),
        }
      : undefined,
  };
}
