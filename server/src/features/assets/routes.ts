import { newAssetSchema, assetSchema } from '@domain/api/assets';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createAsset } from './create-asset';

export const assetRoutes: Routes = api => {
  api.post('/assets', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Add an asset',
      body: newAssetSchema,
      response: createdResponses(assetSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createAsset, body)),
  });
};
