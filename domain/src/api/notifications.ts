import { z } from 'zod';
import { notificationKinds } from '../vocabulary';
import { growingEnum, id, instant, text } from './fields';
import { pageOf, pageQuery } from './paging';

const notificationTargets = ['work_order', 'alert', 'asset', 'team', 'member'] as const;
export type NotificationTarget = (typeof notificationTargets)[number];

export const notificationSchema = z.object({
  id,
  memberId: id,
  kind: growingEnum(notificationKinds),
  /** Picks the icon within a kind: an order's new status, an alert's metric, or `offline`. */
  topic: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  targetType: growingEnum(notificationTargets),
  targetId: id,
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationQuery = pageQuery.extend({ unread: z.stringbool().optional() });
export type NotificationQuery = z.output<typeof notificationQuery>;

/** Of all the member's notifications, whatever the filter. */
export const notificationCountsSchema = z.object({ total: z.int(), unread: z.int() });
export type NotificationCounts = z.output<typeof notificationCountsSchema>;

export const notificationPageSchema = pageOf(notificationSchema).extend(
  notificationCountsSchema.shape,
);
export type NotificationPage = z.output<typeof notificationPageSchema>;

const ids = z.array(id).max(10_000);

export const notificationChangeSchema = z
  .object({
    action: z.enum(['read', 'unread', 'deleted']),
    ids: ids.optional(),
    /** Select all: every notification that was created by this time. */
    upTo: instant.optional(),
    exceptIds: ids.optional(),
    onlyUnread: z.boolean().optional(),
  })
  .refine(change => (change.ids === undefined) !== (change.upTo === undefined), {
    path: ['ids'],
    error: 'Give either ids or upTo',
  });
export type NotificationChange = z.output<typeof notificationChangeSchema>;

export const deviceRegistrationSchema = z.object({
  pushId: text(1, 200),
  platform: text(1, 20),
  enabled: z.boolean(),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const registeredDeviceSchema = deviceRegistrationSchema.extend({ memberId: id });
export type RegisteredDevice = z.output<typeof registeredDeviceSchema>;
