import { NotFoundError } from '../errors.js';
import { idParamsSchema } from '../http/schemas.js';
import { findPhotoJpeg, storePhoto } from './photos.js';
import { photoUploadOptions } from './schemas.js';

export default async function registerPhotoRoutes(app, { context }) {
  app.post('/photos', {
    ...photoUploadOptions,
    handler: ({ session, body }, reply) => {
      reply.code(201);
      return storePhoto(context, session.customerId, body.base64);
    },
  });

  app.get('/photos/:id', {
    schema: { params: idParamsSchema },
    handler: async ({ session, params }, reply) => {
      const jpeg = await findPhotoJpeg(
        context.pool,
        session.customerId,
        params.id,
      );
      if (!jpeg) {
        throw new NotFoundError();
      }
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(jpeg);
    },
  });
}
