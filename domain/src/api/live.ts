import { z } from 'zod';
import { SECOND } from '../durations';
import { resources } from '../resources';
import { growingEnum, id, instant } from './fields';
import { notificationSchema } from './notifications';

/** A WebSocket whose text messages are JSON. Whatever it misses, the app fetches on `ready`. */
export const LIVE_PATH = '/live';

/** A phone can't see WebSocket pings, so the server also sends a message this often. */
export const LIVE_HEARTBEAT_INTERVAL = 25 * SECOND;

export const MAX_WATCHED_SENSORS = 200;

/** 4000 plus the HTTP status of the same refusal. */
export const liveCloseCodes = { unauthenticated: 4401, notAMember: 4403, invalid: 4422 } as const;

export const clientMessageSchema = z.discriminatedUnion('type', [
  /** The first message. A token in the URL would end up in the logs of proxies. */
  z.object({
    type: z.literal('hello'),
    accessToken: z.string().max(200),
    organizationId: id.optional(),
  }),
  /** Replaces the sensors whose values are wanted. */
  z.object({ type: z.literal('watch'), sensorIds: z.array(id).max(MAX_WATCHED_SENSORS) }),
]);
export type ClientMessage = z.output<typeof clientMessageSchema>;

const liveValueSchema = z.object({ sensorId: id, value: z.number(), recordedAt: instant });
export type LiveValue = z.output<typeof liveValueSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** The connection now lasts as long as the sign-in, past the expiry of its access token. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), resources: z.array(growingEnum(resources)) }),
  z.object({
    type: z.literal('notification'),
    notification: notificationSchema,
    /** The member's phones that have push switched on. Any other only lists it. */
    pushIds: z.array(z.string()),
  }),
  z.object({ type: z.literal('readings'), latest: z.array(liveValueSchema) }),
]);
export type ServerMessage = z.output<typeof serverMessageSchema>;
