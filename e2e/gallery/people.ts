import { emailOf, logins } from '../../dev/demo/people';
import { Scene } from '../../dev/rig/scene';
import type { StandIn } from '../../dev/stand-in/stand-in';
import type { Role } from '../../domain/src/vocabulary';

/** A visitor is signed out. The last three are signed in, and belong to no organisation yet. */
export type Who = Role | 'visitor' | 'founder' | 'invitee' | 'latecomer';

export const admins: Who[] = ['admin'];
export const managers: Who[] = ['admin', 'manager'];
export const everyone: Who[] = ['admin', 'manager', 'technician'];

/** Adds the people that the demo lacks, and tells whose address to sign in with. */
export async function gatherPeople(server: StandIn) {
  const empty = await Scene.create(server, 'Birch Wharf');
  const inEmpty = {
    admin: empty.admin.email,
    manager: (await empty.addMember('manager', { name: 'Maya Dunne' })).email,
    technician: (await empty.addMember('technician', { name: 'Theo Marsh' })).email,
  };
  const others = {
    ...Object.fromEntries(logins.map(({ role, email }) => [role.toLowerCase(), email])),
    founder: 'freya@example.com',
    invitee: emailOf('Bea Navarro'),
    latecomer: 'lars@example.com',
  };

  const { admin } = await Scene.create(server, 'Cedar Court');
  await admin.create('/invitations', { email: others.manager, role: 'manager' });
  const { id } = await admin.create('/invitations', { email: others.latecomer, role: 'manager' });
  await server.services.store.write(id, db =>
    db.updateTable('invitations').set({ expiresAt: Date.now() }).where('id', '=', id).execute(),
  );

  return (who: Who, state: string): string | undefined =>
    (state === 'empty' ? inEmpty : others)[who];
}
