import { memberPageSchema, type MemberQuery, memberSchema } from '@domain/api/members';
import type { Role } from '@domain/vocabulary';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';

export const useMembers = defineList({
  name: 'members',
  request: (query: MemberQuery) => ({ path: '/members', query }),
  reply: memberPageSchema,
  shows: ['members', 'workOrders'],
});

export const useChangeRole = defineMutation({
  name: 'changeRole',
  request: ({ id, ...body }: { id: string; role: Role }) => ({
    method: 'POST',
    path: `/members/${id}/role`,
    body,
  }),
  reply: memberSchema,
  changes: ['members'],
});

export const useDeactivateMember = defineMutation({
  name: 'deactivateMember',
  request: (id: string) => ({ method: 'POST', path: `/members/${id}/deactivate` }),
  reply: memberSchema,
  changes: ['members', 'teams', 'workOrders'],
});

export const useReactivateMember = defineMutation({
  name: 'reactivateMember',
  request: (id: string) => ({ method: 'POST', path: `/members/${id}/reactivate` }),
  reply: memberSchema,
  changes: ['members', 'teams'],
});
