import { LEGAL_PAGE_NAMES } from '@arnika/domain';
import { z } from 'zod';
import { getRequestLanguage } from '../http/getRequestLanguage.js';
import { languageSchema } from '../http/schemas.js';
import { sendPage } from '../http/sendPage.js';

export default async function registerLegalRoutes(app, { context }) {
  app.get('/legal/:name', {
    config: { auth: 'public' },
    schema: {
      params: z.object({ name: z.enum(LEGAL_PAGE_NAMES) }),
      querystring: z.object({ language: languageSchema.optional() }),
    },
    handler: (request, reply) => {
      const { name } = request.params;
      const pages =
        context.config.supplier.legalPages[getRequestLanguage(request)];
      return sendPage(reply, 'legal/page', { name, html: pages[name] });
    },
  });
}
