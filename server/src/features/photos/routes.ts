import { idParams } from '@domain/api/fields';
import { MAX_PHOTO_BYTES, newPhotoQuery, photoQuery } from '@domain/api/photos';
import { workOrderDetailSchema } from '@domain/api/work-orders';
import { z } from 'zod';
import {
  acceptFiles,
  answerCreated,
  answerNothing,
  createdResponses,
  type Routes,
} from '../../platform/routing';
import { requireOrder } from '../work-orders/describe-work-order';
import { addPhoto, readImage, removePhoto } from './manage-photos';
import { prepareImages } from './prepare-images';

export const photoRoutes: Routes = api => {
  acceptFiles(api);

  api.post('/work-orders/:id/photos', {
    config: { access: 'member' },
    bodyLimit: MAX_PHOTO_BYTES,
    schema: {
      summary: 'Add a photo to a work order. The body is the JPEG, PNG or WebP file',
      params: idParams,
      querystring: newPhotoQuery,
      response: createdResponses(workOrderDetailSchema),
    },
    async handler({ view, change, params, query, body }, reply) {
      await view(requireOrder, params.id);
      // Before the transaction, which would keep the organisation's readings waiting.
      const images = await prepareImages(body);
      return answerCreated(reply, change(addPhoto, params.id, query, images));
    },
  });

  api.get('/photos/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'A photo or its thumbnail, as JPEG',
      params: idParams,
      querystring: photoQuery,
    },
    async handler({ view, params, query }, reply) {
      const image = await view(readImage, params.id, query.size);
      return reply.type('image/jpeg').send(image);
    },
  });

  api.delete('/photos/:id', {
    config: { access: 'member' },
    schema: { summary: 'Remove a photo', params: idParams, response: { 204: z.undefined() } },
    handler: ({ change, params }, reply) => answerNothing(reply, change(removePhoto, params.id)),
  });
};
