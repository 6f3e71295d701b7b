import type { ArchivableQuery } from '@domain/api/archiving';
import { pageOf } from '@domain/api/paging';
import { type NewSite, type SitePatch, siteSchema } from '@domain/api/sites';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

export const useSites = defineList({
  name: 'sites',
  request: (query: ArchivableQuery) => ({ path: '/sites', query }),
  reply: pageOf(siteSchema),
  shows: ['sites', 'assets'],
});

export const useSite = defineQuery({
  name: 'site',
  request: (id: string) => ({ path: `/sites/${id}` }),
  reply: siteSchema,
  shows: ['sites', 'assets'],
});

export const useCreateSite = defineMutation({
  name: 'createSite',
  request: (body: NewSite) => ({ method: 'POST', path: '/sites', body }),
  reply: siteSchema,
  changes: ['sites'],
});

export const useEditSite = defineMutation({
  name: 'editSite',
  request: ({ id, ...body }: SitePatch & { id: string }) => ({
    method: 'PATCH',
    path: `/sites/${id}`,
    body,
  }),
  reply: siteSchema,
  changes: ['sites', 'assets', 'alerts'],
});
