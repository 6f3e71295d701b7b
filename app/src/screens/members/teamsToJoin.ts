import type { Member } from '@domain/api/members';
import { teamOptions } from '../../components/pickers';

export const teamsToJoin = ({ teams }: Member): typeof teamOptions => ({
  useSearch(text) {
    const found = teamOptions.useSearch(text);
    const items = found.items.filter(({ value }) => teams.every(team => team.id !== value));
    return { ...found, items };
  },
});
