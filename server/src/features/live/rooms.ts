import { LIVE_HEARTBEAT_INTERVAL } from '@domain/api/live';
import type { Hint } from '../../platform/hints';
import type { Services } from '../../platform/services';
import type { Phone } from './phone';
import { Room } from './room';

export interface Rooms {
  /** The phone stays until its socket closes. */
  join: (orgId: string, phone: Phone) => void;
  close: () => void;
}

/** Passes each organisation's hints to its phones. With none connected, a hint costs nothing. */
export function openRooms(services: Services): Rooms {
  const rooms = new Map<string, Room>();
  const passOn = (orgId: string, hints: Hint[]): void => rooms.get(orgId)?.hear(hints);
  services.hints.on('committed', passOn);
  const heartbeat = setInterval(() => {
    for (const room of rooms.values()) void room.checkPulses();
  }, LIVE_HEARTBEAT_INTERVAL).unref();

  return {
    join(orgId, phone) {
      const room = rooms.get(orgId) ?? new Room(services, orgId);
      rooms.set(orgId, room);
      room.phones.add(phone);
      phone.socket.once('close', () => {
        room.phones.delete(phone);
        if (room.phones.size === 0) rooms.delete(orgId);
      });
    },
    close() {
      clearInterval(heartbeat);
      services.hints.off('committed', passOn);
    },
  };
}
