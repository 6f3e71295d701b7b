import type { Member } from '@domain/api/members';
import { enumLabel, i18next } from '../i18n';
import { joinFacts } from './text';

/** "Technician · Ventilation", or "Technician · 2 teams". */
export function describeRoleAndTeams({ role, teams }: Member): string {
  return joinFacts(
    enumLabel('role', role),
    teams.length > 1 ? i18next.t('teams.count', { count: teams.length }) : teams[0]?.name,
  );
}
