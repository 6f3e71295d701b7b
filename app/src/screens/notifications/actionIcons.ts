import type { NotificationChange } from '@domain/api/notifications';
import { type IconGlyph, MailIcon, MailOpenIcon, Trash2Icon } from '../../components/icons';

export type Action = NotificationChange['action'];

export const ACTION_ICONS: Record<Action, IconGlyph> = {
  read: MailOpenIcon,
  unread: MailIcon,
  deleted: Trash2Icon,
};
