import { liveCloseCodes, type LiveValue } from '@domain/api/live';
import { SECOND } from '@domain/durations';
import { groupBy } from 'es-toolkit';
import type { Hint } from '../../platform/hints';
import type { Services } from '../../platform/services';
import { selectEnabledDevices } from '../../store/queries/device-registrations';
import { selectAdmittedSessionIds } from '../../store/queries/live-access';
import { selectNotifications } from '../../store/queries/notifications';
import { findRow } from '../../store/rows';
import { describeNotification } from '../notifications/list-notifications';
import { News } from './news';
import { pace } from './pace';
import type { Phone } from './phone';

/** The phones of one organisation. A delivery costs the same few queries however many they are. */
export class Room {
  readonly phones = new Set<Phone>();
  #news = new News();
  readonly #values = new Map<string, LiveValue>();
  readonly #sendNewsSoon = pace(SECOND / 2, () => this.#deliver(() => this.#sendNews()));
  readonly #sendValuesSoon = pace(SECOND, () => this.#deliver(() => this.#sendValues()));

  constructor(
    private readonly services: Services,
    private readonly orgId: string,
  ) {}

  hear(hints: Hint[]): void {
    for (const hint of hints) {
      if (hint.type === 'readings') {
        for (const value of hint.latest) this.#values.set(value.sensorId, value);
        this.#sendValuesSoon();
      } else {
        this.#news.add(hint);
        this.#sendNewsSoon();
      }
    }
  }

  checkPulses(): Promise<void> {
    return this.#deliver(() => this.phones.forEach(phone => phone.checkPulse()));
  }

  async #deliver(send: () => Promise<void> | void): Promise<void> {
    if (this.phones.size === 0) return;
    try {
      await this.#dismissUnwelcome();
      await send();
    } catch (err) {
      this.services.log.warn({ err }, 'A live update failed, so its phones will reconnect');
      for (const { socket } of this.phones) socket.terminate();
    }
  }

  async #dismissUnwelcome(): Promise<void> {
    const db = this.services.store.read;
    const phones = [...this.phones];
    const sessionIds = phones.map(phone => phone.sessionId);
    const admitted = new Set(await selectAdmittedSessionIds(db, this.orgId, sessionIds));
    for (const { socket, sessionId } of phones) {
      if (admitted.has(sessionId)) continue;
      const isSignedIn = await findRow(db, 'sessions', sessionId);
      socket.close(isSignedIn ? liveCloseCodes.notAMember : liveCloseCodes.unauthenticated);
    }
  }

  async #sendNews(): Promise<void> {
    const news = this.#news;
    this.#news = new News();
    const ids = [...this.phones].flatMap(phone => news.notificationIdsFor(phone.memberId));
    const db = this.services.store.read;
    const rows = ids.length > 0 ? await selectNotifications(db, ids) : [];
    const notifications = groupBy(rows.map(describeNotification), ({ memberId }) => memberId);
    const devices = groupBy(
      rows.length > 0 ? await selectEnabledDevices(db, Object.keys(notifications)) : [],
      ({ memberId }) => memberId,
    );
    for (const phone of this.phones) {
      const resources = news.resourcesFor(phone.memberId);
      if (resources.length > 0) phone.send({ type: 'changed', resources });
      const pushIds = devices[phone.memberId]?.map(({ pushId }) => pushId) ?? [];
      for (const notification of notifications[phone.memberId] ?? []) {
        phone.send({ type: 'notification', notification, pushIds });
      }
    }
  }

  #sendValues(): void {
    for (const phone of this.phones) {
      const latest = phone.watchedSensorIds.flatMap(id => this.#values.get(id) ?? []);
      if (latest.length > 0) phone.send({ type: 'readings', latest });
    }
    this.#values.clear();
  }
}
