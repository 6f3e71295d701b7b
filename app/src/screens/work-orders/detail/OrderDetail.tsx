import type { WorkOrderDetail } from '@domain/api/work-orders';
import { isLive } from '@domain/work-orders/moves';
import { orderRights } from '@domain/work-orders/rights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EllipsisIcon, InfoIcon, PencilIcon } from '../../../components/icons';
import {
  DetailHeader,
  IconButton,
  IconText,
  OfflineBanner,
  Screen,
  ScrollBody,
} from '../../../components/ui';
import { useMember } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OrderChecklist } from '../checklist/OrderChecklist';
import { ConflictNotice } from './ConflictNotice';
import { Headline } from './Headline';
import { OrderFacts } from './OrderFacts';
import { OrderFooter } from './OrderFooter';
import { OrderPhotos } from './OrderPhotos';
import { type OpenSheet, OrderSheets, type SheetName } from './OrderSheets';
import { Timeline } from './Timeline';
import { TriggerCard } from './TriggerCard';

interface Props {
  order: WorkOrderDetail;
  savedAt: number | undefined;
  onRefresh: () => unknown;
}

export function OrderDetail({ order, savedAt, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rights = orderRights(useMember(), order);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openSheet = (name: SheetName | null) => setSheet(name && { name, order });

  return (
    <Screen>
      <DetailHeader
        title={t('workOrders.one')}
        subtitle={t('workOrders.number', { number: order.number })}
        actions={
          rights.canEdit && (
            <>
              <IconButton
                icon={PencilIcon}
                label={t('common.edit')}
                onPress={() => navigation.push('WorkOrderForm', { id: order.id })}
              />
              <IconButton
                icon={EllipsisIcon}
                label={t('common.moreActions')}
                onPress={() => openSheet('menu')}
              />
            </>
          )
        }
      />
      <OfflineBanner savedAt={savedAt} />
      <ScrollBody onRefresh={onRefresh}>
        <Headline order={order} />
        <ConflictNotice order={order} />
        {isLive(order.status) && !rights.canEdit && !rights.canTake && (
          <IconText icon={InfoIcon}>{t('workOrders.notYours')}</IconText>
        )}
        <TriggerCard order={order} />
        <OrderFacts order={order} />
        <OrderChecklist order={order} canAnswer={rights.canEdit} savedAt={savedAt} />
        <OrderPhotos order={order} />
        <Timeline order={order} onComment={() => openSheet('comment')} />
      </ScrollBody>
      <OrderFooter
        order={order}
        rights={rights}
        onAssign={() => openSheet('reassign')}
        onComplete={() => openSheet('complete')}
      />
      <OrderSheets
        order={order}
        rights={rights}
        savedAt={savedAt}
        open={sheet}
        onOpen={openSheet}
      />
    </Screen>
  );
}
