import type { NewOrganization, Organization } from '@domain/api/organizations';
import { DAY } from '@domain/durations';
import { randomUUID } from 'node:crypto';
import type { Created } from '../../platform/create-once';
import { spendQuota, type Quota } from '../../platform/quota';
import { invalid, Refusal } from '../../platform/refusal';
import type { Account } from '../../platform/scope';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import type { Db } from '../../store/db';
import { selectMemberships } from '../../store/queries/accounts';
import { hasAnyOrganization } from '../../store/queries/organizations';
import { findRow, insertRow } from '../../store/rows';
import { memberName } from './member-name';

const newOrganizations: Quota = {
  key: 'new-organizations',
  limit: 20,
  window: DAY,
  description: 'new organisations a day on one server',
};

export async function isSignupOpen(db: Db, settings: Settings): Promise<boolean> {
  return settings.signup === 'open' || !(await hasAnyOrganization(db));
}

export function createOrganization(
  { store, clock, settings }: Services,
  account: Account,
  { id = randomUUID(), name, timeZone, displayName }: NewOrganization,
): Promise<Created<Organization>> {
  return store.write('new-organization', async db => {
    const existing = await findRow(db, 'organizations', id);
    if (existing) {
      const memberships = await selectMemberships(db, account.id);
      if (!memberships.some(member => member.orgId === id)) throw invalid({ id: 'Already in use' });
      return { resource: existing, isReplay: true };
    }

    if (!(await isSignupOpen(db, settings))) {
      throw new Refusal(
        403,
        'signup_closed',
        'This server is by invitation only. Ask an Admin to invite you.',
      );
    }
    const createdAt = clock.now();
    await spendQuota(db, newOrganizations, createdAt);

    const organization = { id, name, timeZone, createdAt };
    await insertRow(db, 'organizations', organization);
    await insertRow(db, 'members', {
      id: randomUUID(),
      orgId: id,
      authUserId: account.id,
      email: account.email,
      ...memberName(account.email, displayName),
      role: 'admin',
      status: 'active',
      createdAt,
    });
    return { resource: organization, isReplay: false };
  });
}
