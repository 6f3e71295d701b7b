import type { Notification } from '@domain/api/notifications';
import {
  BanIcon,
  BellIcon,
  CheckIcon,
  ClipboardListIcon,
  ClockAlertIcon,
  type IconGlyph,
  MessageCircleIcon,
  metricIcon,
  PauseIcon,
  PlayIcon,
  RotateCcwIcon,
  UnplugIcon,
  UserRoundPlusIcon,
} from '../../components/icons';
import type { Tone } from '../../theme';

interface Look {
  icon: IconGlyph;
  tone: Tone;
}

const LOOKS: Record<string, Look> = {
  assigned: { icon: ClipboardListIcon, tone: 'brand' },
  comment: { icon: MessageCircleIcon, tone: 'violet' },
  invite_accepted: { icon: UserRoundPlusIcon, tone: 'leaf' },
  'alert offline': { icon: UnplugIcon, tone: 'muted' },
  'alert escalated': { icon: ClockAlertIcon, tone: 'urgent' },
  'status open': { icon: RotateCcwIcon, tone: 'neutral' },
  'status in_progress': { icon: PlayIcon, tone: 'amber' },
  'status on_hold': { icon: PauseIcon, tone: 'violet' },
  'status completed': { icon: CheckIcon, tone: 'success' },
  'status cancelled': { icon: BanIcon, tone: 'muted' },
};

export function notificationLook({ kind, topic }: Notification): Look {
  const other: Look =
    kind === 'alert'
      ? { icon: metricIcon(topic ?? ''), tone: 'danger' }
      : { icon: BellIcon, tone: 'brand' };
  return LOOKS[`${kind} ${topic}`] ?? LOOKS[kind] ?? other;
}
