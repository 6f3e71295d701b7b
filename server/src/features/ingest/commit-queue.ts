import { MAX_INGEST_READINGS } from '@domain/api/ingest';
import { changeOrganization, type Change } from '../../platform/scope';
import type { Services } from '../../platform/services';
import { isOutage } from '../../store/dialects/is-outage';
import type { Delivery, IngestResult } from './delivery';
import { Roster } from './roster';
import { takeDeliveries } from './take-deliveries';

/** Keeps a commit short enough for the organisation's other changes to get their turn. */
const MOST_READINGS_PER_COMMIT = MAX_INGEST_READINGS;

interface Waiting extends Delivery {
  resolve: (result: IngestResult | null) => void;
  reject: (error: unknown) => void;
}

/** One organisation's deliveries. Those that arrive during a commit share the next one. */
export class CommitQueue {
  readonly #waiting: Waiting[] = [];
  #isDraining = false;
  #kept: { roster: Roster; revision: number } | undefined;

  constructor(
    private readonly services: Services,
    private readonly orgId: string,
  ) {}

  /** Resolves once the delivery is evaluated and on disk, or with null if its key is revoked. */
  add({ keyId, readings }: Delivery): Promise<IngestResult | null> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ keyId, readings, resolve, reject });
      if (!this.#isDraining) void this.#drain();
    });
  }

  async #drain(): Promise<void> {
    this.#isDraining = true;
    while (this.#waiting.length > 0) await this.#commit();
    this.#isDraining = false;
  }

  #nextGroup(): Waiting[] {
    let room = MOST_READINGS_PER_COMMIT;
    const firstLeftOut = this.#waiting.findIndex(({ readings }) => (room -= readings.length) < 0);
    return this.#waiting.splice(0, firstLeftOut < 0 ? Infinity : firstLeftOut);
  }

  /** The roster is handed over, not lent: if the commit fails, what it did to it is lost with it. */
  #takeRoster({ revision }: Change): Roster {
    const kept = this.#kept;
    this.#kept = undefined;
    return kept?.revision === revision - 1 ? kept.roster : new Roster();
  }

  async #commit(chosen?: Waiting[]): Promise<void> {
    let group = chosen;
    try {
      const { results, kept } = await changeOrganization(
        this.services,
        this.orgId,
        async change => {
          // Chosen only now, so that whatever arrived while the lock was awaited comes along.
          group ??= this.#nextGroup();
          const roster = this.#takeRoster(change);
          const results = await takeDeliveries(change, roster, group);
          return { results, kept: { roster, revision: change.revision } };
        },
      );
      this.#kept = kept;
      group?.forEach(({ resolve }, place) => resolve(results[place] ?? null));
    } catch (error) {
      group ??= this.#nextGroup();
      // One delivery may be to blame, so each gets a try of its own. Not in an outage, though:
      // the commit may have got through, and readings with no time would be stored twice.
      const mayRetry = group.length > 1 && !isOutage(error);
      for (const delivery of group) {
        if (mayRetry) await this.#commit([delivery]);
        else delivery.reject(error);
      }
    }
  }
}
