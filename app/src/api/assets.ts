import type { ArchivableQuery } from '@domain/api/archiving';
import {
  assetDetailSchema,
  assetDirectorySchema,
  type AssetPatch,
  type AssetQuery,
  type AssetsBySiteQuery,
  assetsBySiteSchema,
  assetSchema,
  categorySchema,
  type NewAsset,
} from '@domain/api/assets';
import { pageOf } from '@domain/api/paging';
import type { Resource } from '@domain/resources';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

const assetsAndTheirState: Resource[] = [
  'sites',
  'assets',
  'sensors',
  'rules',
  'alerts',
  'workOrders',
];

export const useAssets = defineList({
  name: 'assets',
  request: (query: AssetQuery) => ({ path: '/assets', query }),
  reply: pageOf(assetSchema),
  shows: ['assets'],
});

export const useAssetsBySite = defineList({
  name: 'assetsBySite',
  request: (query: AssetsBySiteQuery) => ({ path: '/assets/by-site', query }),
  reply: assetsBySiteSchema,
  shows: assetsAndTheirState,
});

export const useCategories = defineList({
  name: 'assetCategories',
  request: (query: ArchivableQuery) => ({ path: '/assets/categories', query }),
  reply: pageOf(categorySchema),
  idOf: category => category.name,
  shows: ['assets'],
});

export const useAsset = defineQuery({
  name: 'asset',
  request: (id: string) => ({ path: `/assets/${id}` }),
  reply: assetDetailSchema,
  shows: assetsAndTheirState,
});

export const useAssetDirectory = defineQuery({
  name: 'assetDirectory',
  request: () => ({ path: '/assets/directory' }),
  reply: assetDirectorySchema,
  shows: ['assets'],
});

export const useCreateAsset = defineMutation({
  name: 'createAsset',
  request: (body: NewAsset) => ({ method: 'POST', path: '/assets', body }),
  reply: assetSchema,
  changes: ['assets'],
});

export const useEditAsset = defineMutation({
  name: 'editAsset',
  request: ({ id, ...body }: AssetPatch & { id: string }) => ({
    method: 'PATCH',
    path: `/assets/${id}`,
    body,
  }),
  reply: assetSchema,
  changes: ['assets', 'alerts'],
});
