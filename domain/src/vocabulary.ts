export const roles = ['admin', 'manager', 'technician'] as const;
export type Role = (typeof roles)[number];

export const memberStatuses = ['invited', 'active', 'deactivated'] as const;
export type MemberStatus = (typeof memberStatuses)[number];

export const invitationStatuses = [
  'pending',
  'accepted',
  'declined',
  'revoked',
  'expired',
] as const;
export type InvitationStatus = (typeof invitationStatuses)[number];

export const priorities = ['low', 'medium', 'high', 'urgent'] as const;
export type Priority = (typeof priorities)[number];

export const liveStatuses = ['open', 'in_progress', 'on_hold'] as const;
export const orderStatuses = [...liveStatuses, 'completed', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderSources = ['manual', 'sensor', 'schedule'] as const;
export type OrderSource = (typeof orderSources)[number];

export const orderEventTypes = ['created', 'status', 'assigned', 'comment', 'edited'] as const;
export type OrderEventType = (typeof orderEventTypes)[number];

export const comparators = ['gt', 'gte', 'lt', 'lte'] as const;
export type Comparator = (typeof comparators)[number];

export const assignModes = ['fixed', 'least_open', 'round_robin'] as const;
export type AssignMode = (typeof assignModes)[number];

export const alertKinds = ['threshold', 'offline'] as const;
export type AlertKind = (typeof alertKinds)[number];

export const notificationKinds = [
  'assigned',
  'alert',
  'status',
  'invite_accepted',
  'comment',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** A value in a reply, which a newer server may have added since this code was built. */
export type OrNewer<Known extends string> = Known | (string & {});
