import type { Resource } from '@domain/resources';
import type { Hint } from '../../platform/hints';

/** In a storm a phone shows this many banners at a time. The rest are in its list. */
const MOST_NOTIFICATIONS_EACH = 10;

interface PersonalNews {
  resources: Set<Resource>;
  notificationIds: string[];
}

/** An organisation's hints since the last delivery. Its size does not grow with their number. */
export class News {
  readonly #resources = new Set<Resource>();
  readonly #byMember = new Map<string, PersonalNews>();

  add(hint: Exclude<Hint, { type: 'readings' }>): void {
    if (hint.type === 'changed') {
      (hint.onlyFor ? this.#of(hint.onlyFor).resources : this.#resources).add(hint.resource);
      return;
    }
    const { resources, notificationIds } = this.#of(hint.memberId);
    resources.add('notifications');
    if (notificationIds.length < MOST_NOTIFICATIONS_EACH) notificationIds.push(hint.notificationId);
  }

  resourcesFor(memberId: string): Resource[] {
    return [...new Set([...this.#resources, ...this.#of(memberId).resources])];
  }

  notificationIdsFor(memberId: string): string[] {
    return this.#of(memberId).notificationIds;
  }

  #of(memberId: string): PersonalNews {
    const news = this.#byMember.get(memberId) ?? { resources: new Set(), notificationIds: [] };
    this.#byMember.set(memberId, news);
    return news;
  }
}
