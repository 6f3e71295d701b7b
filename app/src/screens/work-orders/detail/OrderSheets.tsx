import type { WorkOrderDetail } from '@domain/api/work-orders';
import type { OrderRights } from '@domain/work-orders/rights';
import { useTranslation } from 'react-i18next';
import { BanIcon, MessageCircleIcon, UsersRoundIcon } from '../../../components/icons';
import { Divided, MenuRow, Notice, Sheet } from '../../../components/ui';
import { useOrderChanges } from '../../../hooks/useWorkOrders';
import { formatValue } from '../../../utils';
import { NoteSheet } from './NoteSheet';
import { ReassignForm } from './ReassignForm';
import { useSensorNow } from './useSensorNow';

export type SheetName = 'menu' | 'reassign' | 'complete' | 'cancel' | 'comment';

export interface OpenSheet {
  name: SheetName;
  /** The order as the user saw it on opening the sheet. A change made meanwhile is a conflict. */
  order: WorkOrderDetail;
}

interface Props {
  order: WorkOrderDetail;
  rights: OrderRights;
  savedAt: number | undefined;
  open: OpenSheet | null;
  onOpen: (name: SheetName | null) => void;
}

export function OrderSheets({ order, rights, savedAt, open, onOpen }: Props) {
  const { t } = useTranslation();
  const seen = open?.order ?? order;
  const { changeStatus, addComment } = useOrderChanges(seen);
  const sensor = useSensorNow(order);
  const { trigger } = order;
  const assignLabel = t(`workOrders.actions.${seen.assigneeId === null ? 'assign' : 'reassign'}`);
  const close = () => onOpen(null);
  const sheet = (name: SheetName) => ({
    visible: open?.name === name,
    subtitle: order.title,
    savedAt,
    onClose: close,
  });

  return (
    <>
      <Sheet {...sheet('menu')} title={t('workOrders.numbered', { number: order.number })}>
        <Divided>
          <MenuRow
            opens
            icon={UsersRoundIcon}
            label={t('workOrders.actions.reassign')}
            value={order.assigneeName ?? t('workOrders.unassigned')}
            onPress={() => onOpen('reassign')}
          />
          <MenuRow
            icon={MessageCircleIcon}
            label={t('workOrders.actions.addComment')}
            onPress={() => onOpen('comment')}
          />
          <MenuRow
            destructive
            icon={BanIcon}
            label={t('workOrders.moves.cancel')}
            onPress={() => onOpen('cancel')}
          />
        </Divided>
      </Sheet>
      <Sheet {...sheet('reassign')} title={assignLabel}>
        <ReassignForm
          order={seen}
          submitLabel={assignLabel}
          canChangeTeam={rights.canChangeTeam}
          onDone={close}
        />
      </Sheet>
      <NoteSheet
        {...sheet('complete')}
        kind="complete"
        onSubmit={note => changeStatus('completed', note)}
      >
        {trigger && sensor?.isBreaching && sensor.lastValue !== null && (
          <Notice
            tone="warning"
            message={t('workOrders.notes.stillReads', {
              sensor: trigger.sensorName,
              value: formatValue(sensor.lastValue, trigger.unit),
            })}
          />
        )}
      </NoteSheet>
      <NoteSheet
        {...sheet('cancel')}
        kind="cancel"
        onSubmit={reason => changeStatus('cancelled', reason)}
      />
      <NoteSheet {...sheet('comment')} kind="comment" onSubmit={addComment} />
    </>
  );
}
