import type { OrderEvent } from '@domain/api/work-orders';
import type { FieldChange } from '@domain/field-changes';
import { findMove, type MoveName } from '@domain/work-orders/moves';
import {
  CalendarClockIcon,
  BanIcon,
  CheckIcon,
  type IconGlyph,
  InfoIcon,
  PauseIcon,
  PencilIcon,
  PlayIcon,
  PlusIcon,
  RadioIcon,
  RotateCcwIcon,
  UserRoundIcon,
} from '../../../components/icons';
import { STATUS_TONES } from '../../../components/records';
import { enumLabel, i18next } from '../../../i18n';
import type { Tone } from '../../../theme';
import type { TimeFormat } from '../../../utils';

export const MOVE_ICONS: Record<MoveName, IconGlyph> = {
  start: PlayIcon,
  pause: PauseIcon,
  resume: PlayIcon,
  complete: CheckIcon,
  cancel: BanIcon,
  reopen: RotateCcwIcon,
};

interface Entry {
  icon: IconGlyph;
  tone?: Tone;
  sentence: string;
  /** The part of the sentence to set in heavy type. */
  name?: string;
  details?: string[];
}

const { t } = i18next;

function describeChange({ field, from, to }: FieldChange, time: TimeFormat): string {
  function spell(value: FieldChange['to']) {
    if (value === null || value === '') {
      return t('workOrders.timeline.blank');
    }
    if (field === 'dueAt') {
      return time.dayTime(Date.parse(String(value)), { midSentence: true });
    }
    return field === 'priority' ? enumLabel('priority', String(value)) : String(value);
  }
  return t('workOrders.timeline.change', {
    field: t(`workOrders.fields.${field}`, { defaultValue: field }),
    from: spell(from),
    to: spell(to),
  });
}

function describeAssignment({
  actorId,
  actorName,
  assigneeId,
  assigneeName,
  teamName,
}: OrderEvent): Entry {
  const icon = UserRoundIcon;
  if (assigneeName && assigneeId === actorId) {
    return {
      icon,
      name: assigneeName,
      sentence: t('workOrders.timeline.takenBy', { name: assigneeName }),
    };
  }
  const name = assigneeName ?? teamName ?? undefined;
  return {
    icon,
    name,
    sentence: name
      ? t(assigneeName ? 'workOrders.timeline.assignedTo' : 'workOrders.timeline.leftWith', {
          name,
        })
      : t('workOrders.timeline.unassigned'),
    details: actorName ? [t('workOrders.timeline.by', { name: actorName })] : [],
  };
}

/** One line of the timeline, for any event but a comment. */
export function describeEvent(event: OrderEvent, source: string, time: TimeFormat): Entry {
  const name = event.actorName ?? t('workOrders.timeline.system');
  const move = event.type === 'status' && findMove(event.fromStatus ?? '', event.toStatus ?? '');
  if (move) {
    return {
      icon: MOVE_ICONS[move.name],
      tone: STATUS_TONES[move.to],
      name,
      sentence: t(`workOrders.timeline.moves.${move.name}`, { name }),
    };
  }

  switch (event.type) {
    case 'created':
      if (event.actorName) {
        return { icon: PlusIcon, name, sentence: t('workOrders.timeline.createdBy', { name }) };
      }
      if (source === 'schedule') {
        return { icon: CalendarClockIcon, sentence: t('workOrders.fromSchedule') };
      }
      return source === 'sensor'
        ? { icon: RadioIcon, sentence: t('workOrders.timeline.createdByWorkflow') }
        : { icon: PlusIcon, sentence: t('workOrders.timeline.createdAutomatically') };
    case 'assigned':
      return describeAssignment(event);
    case 'edited':
      return {
        icon: PencilIcon,
        name,
        sentence: t('workOrders.timeline.editedBy', { name }),
        details: event.changes.map(change => describeChange(change, time)),
      };
    default:
      return {
        icon: InfoIcon,
        name,
        sentence: t('workOrders.timeline.other', {
          what: enumLabel('status', event.toStatus ?? event.type),
          name,
        }),
      };
  }
}
