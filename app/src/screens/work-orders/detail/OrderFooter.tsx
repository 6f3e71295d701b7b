import type { WorkOrderDetail } from '@domain/api/work-orders';
import type { StatusMove } from '@domain/work-orders/moves';
import type { OrderRights } from '@domain/work-orders/rights';
import { stepsToAnswer } from '@domain/work-orders/steps';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAssignWorkOrder } from '../../../api/workOrders';
import { HandIcon, ListChecksIcon, UserRoundPlusIcon } from '../../../components/icons';
import { attempt, Button, FooterBar, IconText, showToast } from '../../../components/ui';
import { useMember } from '../../../hooks/useSession';
import { useUnlessBusy } from '../../../hooks/useUnlessBusy';
import { useOrderChanges } from '../../../hooks/useWorkOrders';
import { newId } from '../../../services/newId';
import { useOrderSteps } from '../checklist/useOrderSteps';
import { MOVE_ICONS } from './describeEvent';

interface Props {
  order: WorkOrderDetail;
  rights: OrderRights;
  onAssign: () => void;
  onComplete: () => void;
}

/** The next steps for this member. Cancelling is in the menu, away from a hurried thumb. */
export function OrderFooter({ order, rights, onAssign, onComplete }: Props) {
  const { t } = useTranslation();
  const member = useMember();
  const { changeStatus } = useOrderChanges(order);
  const [assign, { isSaving }] = useAssignWorkOrder();
  // A second tap, before the first is stored, would come back as a conflict with oneself.
  const unlessBusy = useUnlessBusy();
  const moves = rights.moves.filter(move => move.name !== 'cancel');
  const needsAssignee = rights.canEdit && order.status === 'open' && order.assigneeId === null;
  // Three labels beside their icons would break in mid-word on a narrow phone.
  const isCrowded = compact([rights.canTake, ...moves, needsAssignee]).length > 2;
  const size = isCrowded ? 'stacked' : 'large';
  const count = stepsToAnswer(useOrderSteps(order).steps).length;
  const isBlocked = (move: StatusMove) => move.name === 'complete' && count > 0;

  const make = (move: StatusMove) => unlessBusy(() => attempt(() => changeStatus(move.to)));

  function take() {
    const id = newId();
    return attempt(async () => {
      await assign({
        id,
        orderId: order.id,
        fromAssigneeId: null,
        teamId: order.teamId,
        assigneeId: member.id,
      });
      showToast({ title: t('workOrders.actions.taken') });
    });
  }

  if (moves.length === 0 && !rights.canTake) {
    return null;
  }
  return (
    <FooterBar
      note={
        moves.some(isBlocked) && (
          <IconText icon={ListChecksIcon}>{t('checklists.order.toAnswer', { count })}</IconText>
        )
      }
    >
      {rights.canTake && (
        <Button
          size={size}
          grow={1}
          variant={moves.length > 0 ? 'quiet' : 'primary'}
          icon={HandIcon}
          label={t('workOrders.actions.take')}
          loading={isSaving}
          onPress={() => unlessBusy(take)}
        />
      )}
      {moves.map(move => {
        const isQuiet = needsAssignee || move.name === 'pause' || move.name === 'reopen';
        return (
          <Button
            key={move.name}
            size={size}
            grow={isQuiet || isCrowded ? 1 : 3}
            variant={isQuiet ? 'quiet' : 'primary'}
            icon={MOVE_ICONS[move.name]}
            label={t(`workOrders.moves.${move.name}`)}
            disabled={isSaving || isBlocked(move)}
            onPress={move.name === 'complete' ? onComplete : () => make(move)}
          />
        );
      })}
      {needsAssignee && (
        <Button
          size={size}
          grow={1}
          icon={UserRoundPlusIcon}
          label={t('workOrders.actions.assign')}
          onPress={onAssign}
        />
      )}
    </FooterBar>
  );
}
