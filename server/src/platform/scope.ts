import type { Db, Row } from '../store/db';
import { advanceRevision } from '../store/queries/organizations';
import type { Hint } from './hints';
import type { Services } from './services';
import type { Settings } from './settings';

/** What a use case gets to read one organisation. */
export interface View {
  db: Db;
  orgId: string;
  now: number;
  settings: Settings;
}

/** What a use case gets to change one organisation: `db` is its transaction. */
export interface Change extends View {
  /** One more than the last committed change's, so a cache can tell that it has missed none. */
  revision: number;
  /** Sent only if the transaction commits. */
  announce: (hint: Hint) => void;
}

export interface Account {
  id: string;
  email: string;
}

/** The active member who made the request. */
export type Caller = Row<'members'>;

export interface MemberView extends View {
  caller: Caller;
}

export interface MemberChange extends Change, MemberView {}

type Runner<Scope> = <Input extends unknown[], Result>(
  useCase: (scope: Scope, ...input: Input) => Promise<Result>,
  ...input: Input
) => Promise<Result>;

export interface Actor {
  /** Runs a use case that reads the caller's organisation. */
  view: Runner<MemberView>;
  /** Runs a use case that changes the caller's organisation, as one transaction. */
  change: Runner<MemberChange>;
}

function viewOrganization({ store, clock, settings }: Services, orgId: string): View {
  return { db: store.read, orgId, now: clock.now(), settings };
}

/**
 * Runs `work` as one transaction. An organisation's changes take turns, in this process and in
 * any other, so what a use case has checked still holds when it writes.
 */
export async function changeOrganization<Result>(
  services: Services,
  orgId: string,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const hints: Hint[] = [];
  const result = await services.store.write(`organization:${orgId}`, async db => {
    const revision = await advanceRevision(db, orgId);
    const view = viewOrganization(services, orgId);
    return work({ ...view, db, revision, announce: hint => hints.push(hint) });
  });
  if (hints.length > 0) services.hints.emit('committed', orgId, hints);
  return result;
}

export function actAs(services: Services, caller: Caller): Actor {
  return {
    view: (useCase, ...input) =>
      useCase({ ...viewOrganization(services, caller.orgId), caller }, ...input),
    change: (useCase, ...input) =>
      changeOrganization(services, caller.orgId, change =>
        useCase({ ...change, caller }, ...input),
      ),
  };
}
