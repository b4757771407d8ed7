import { z } from 'zod';

/** The route options of an image upload: about 6 MB of image as base64. */
export const photoUploadOptions = {
  bodyLimit: 8 * 1024 * 1024,
  schema: {
    body: z.object({ base64: z.string().min(1) }),
    response: { 201: z.object({ photoPath: z.string() }) },
  },
};
