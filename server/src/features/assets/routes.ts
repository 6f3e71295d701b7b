import { archivableQuery } from '@domain/api/archiving';
import {
  assetDetailSchema,
  assetDirectorySchema,
  assetPatchSchema,
  assetQuery,
  assetsBySiteQuery,
  assetsBySiteSchema,
  assetSchema,
  categorySchema,
  newAssetSchema,
} from '@domain/api/assets';
import { idParams } from '@domain/api/fields';
import { pageOf } from '@domain/api/paging';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createAsset } from './create-asset';
import { editAsset } from './edit-asset';
import { listAssetsBySite } from './list-by-site';
import { listAssets, listCategories, readAsset, readAssetDirectory } from './read-assets';

export const assetRoutes: Routes = api => {
  api.get('/assets', {
    config: { access: 'member' },
    schema: {
      summary: 'List assets by name',
      querystring: assetQuery,
      response: { 200: pageOf(assetSchema) },
    },
    handler: ({ view, query }) => view(listAssets, query),
  });

  api.get('/assets/by-site', {
    config: { access: 'member' },
    schema: {
      summary: 'List assets site by site, with the state of their sensors',
      querystring: assetsBySiteQuery,
      response: { 200: assetsBySiteSchema },
    },
    handler: ({ view, query }) => view(listAssetsBySite, query),
  });

  api.get('/assets/categories', {
    config: { access: 'member' },
    schema: {
      summary: 'List the categories that assets have',
      querystring: archivableQuery,
      response: { 200: pageOf(categorySchema) },
    },
    handler: ({ view, query }) => view(listCategories, query),
  });

  api.get('/assets/directory', {
    config: { access: 'member' },
    schema: {
      summary: 'Name as many assets as a phone can save, those of my teams first',
      response: { 200: assetDirectorySchema },
    },
    handler: ({ view }) => view(readAssetDirectory),
  });

  api.post('/assets', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Add an asset',
      body: newAssetSchema,
      response: createdResponses(assetDetailSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createAsset, body)),
  });

  api.get('/assets/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Read an asset with its sensors',
      params: idParams,
      response: { 200: assetDetailSchema },
    },
    handler: ({ view, params }) => view(readAsset, params.id),
  });

  api.patch('/assets/:id', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Edit an asset, or archive or restore it with its sensors',
      params: idParams,
      body: assetPatchSchema,
      response: { 200: assetDetailSchema },
    },
    handler: ({ change, params, body }) => change(editAsset, params.id, body),
  });
};
