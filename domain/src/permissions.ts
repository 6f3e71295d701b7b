import type { OrNewer, Role } from './vocabulary';

const admins: readonly Role[] = ['admin'];
const adminsAndManagers: readonly Role[] = ['admin', 'manager'];

/** What only some roles may do. Every member may do the rest. */
const grants = {
  manageOrganization: admins,
  manageMembers: admins,
  manageAssets: admins,
  manageRules: admins,
  manageIngestKeys: admins,
  readAuditLog: admins,
  reopenOrders: admins,
  manageTeams: adminsAndManagers,
  manageOrders: adminsAndManagers,
  readReports: adminsAndManagers,
  manageSchedules: adminsAndManagers,
  printLabels: adminsAndManagers,
  manageChecklists: adminsAndManagers,
};

export type Permission = keyof typeof grants;

export function can(role: OrNewer<Role>, permission: Permission): boolean {
  return grants[permission].some(granted => granted === role);
}
