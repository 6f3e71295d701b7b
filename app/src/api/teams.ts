import type { ArchivableQuery } from '@domain/api/archiving';
import { type NewTeam, type TeamEdit, teamPageSchema, teamSchema } from '@domain/api/teams';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

interface Place {
  teamId: string;
  memberId: string;
}

export const useTeams = defineList({
  name: 'teams',
  request: (query: ArchivableQuery) => ({ path: '/teams', query }),
  reply: teamPageSchema,
  shows: ['teams', 'workOrders'],
});

export const useTeam = defineQuery({
  name: 'team',
  request: (id: string) => ({ path: `/teams/${id}` }),
  reply: teamSchema,
  shows: ['teams', 'workOrders'],
});

export const useCreateTeam = defineMutation({
  name: 'createTeam',
  request: (body: NewTeam) => ({ method: 'POST', path: '/teams', body }),
  reply: teamSchema,
  changes: ['teams'],
});

export const useEditTeam = defineMutation({
  name: 'editTeam',
  request: ({ id, ...body }: TeamEdit & { id: string }) => ({
    method: 'PATCH',
    path: `/teams/${id}`,
    body,
  }),
  reply: teamSchema,
  changes: ['teams', 'members'],
});

export const useAddTeamMember = defineMutation({
  name: 'addTeamMember',
  request: ({ teamId, ...body }: Place) => ({
    method: 'POST',
    path: `/teams/${teamId}/members`,
    body,
  }),
  reply: teamSchema,
  changes: ['teams', 'members'],
});

export const useRemoveTeamMember = defineMutation({
  name: 'removeTeamMember',
  request: ({ teamId, memberId }: Place) => ({
    method: 'DELETE',
    path: `/teams/${teamId}/members/${memberId}`,
  }),
  changes: ['teams', 'members', 'workOrders'],
});
