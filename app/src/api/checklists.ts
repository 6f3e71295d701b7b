import type { ArchivableQuery } from '@domain/api/archiving';
import { type ChecklistPatch, checklistSchema, type NewChecklist } from '@domain/api/checklists';
import { pageOf } from '@domain/api/paging';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

export const useChecklists = defineList({
  name: 'checklists',
  request: (query: ArchivableQuery) => ({ path: '/checklists', query }),
  reply: pageOf(checklistSchema),
  shows: ['checklists'],
});

export const useChecklist = defineQuery({
  name: 'checklist',
  request: (id: string) => ({ path: `/checklists/${id}` }),
  reply: checklistSchema,
  shows: ['checklists'],
});

export const useCreateChecklist = defineMutation({
  name: 'createChecklist',
  request: (body: NewChecklist) => ({ method: 'POST', path: '/checklists', body }),
  reply: checklistSchema,
  changes: ['checklists'],
});

export const useEditChecklist = defineMutation({
  name: 'editChecklist',
  request: ({ id, ...body }: ChecklistPatch & { id: string }) => ({
    method: 'PATCH',
    path: `/checklists/${id}`,
    body,
  }),
  reply: checklistSchema,
  changes: ['checklists'],
});
