import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { servePublicFiles } from '../http/registerAssets.js';
import { idParamsSchema } from '../http/schemas.js';
import { sendPage } from '../http/sendPage.js';
import {
  createViewerLink,
  getInvoiceDetails,
  getInvoiceFile,
  getInvoicePage,
  requireInvoice,
} from './customerInvoices.js';
import { invoiceDetailsSchema, invoicePageSchema } from './schemas.js';

// Android's web view shows no PDF itself. The legacy build runs in older web views.
const PDFJS_DIRECTORY = dirname(
  fileURLToPath(import.meta.resolve('pdfjs-dist/legacy/build/pdf.min.mjs')),
);

function getInvoiceReference({ session, params }) {
  return { customerId: session.customerId, invoiceId: params.id };
}

export default async function registerInvoiceRoutes(app, { context }) {
  app.get('/invoices', {
    schema: {
      querystring: z.object({ cursor: z.guid().optional() }),
      response: { 200: invoicePageSchema },
    },
    handler: ({ session, query }) =>
      getInvoicePage(context, { ...query, customerId: session.customerId }),
  });

  app.get('/invoices/:id', {
    schema: { params: idParamsSchema, response: { 200: invoiceDetailsSchema } },
    handler: request =>
      getInvoiceDetails(context, {
        ...getInvoiceReference(request),
        language: request.session.language,
      }),
  });

  app.get('/invoices/:id/pdf', {
    config: { allowsSignedLink: true },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      const { fileName, pdf } = await getInvoiceFile(
        context,
        getInvoiceReference(request),
      );
      return reply
        .type('application/pdf')
        .header('content-disposition', `inline; filename="${fileName}"`)
        .send(pdf);
    },
  });

  app.post('/invoices/:id/viewer-link', {
    schema: {
      params: idParamsSchema,
      response: { 200: z.object({ path: z.string() }) },
    },
    handler: request =>
      createViewerLink(context, {
        ...getInvoiceReference(request),
        sessionId: request.session.id,
      }),
  });

  app.get('/invoices/:id/viewer', {
    config: { allowsSignedLink: true },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      const { number, pdfPath } = await requireInvoice(
        context,
        getInvoiceReference(request),
      );
      return sendPage(reply, 'invoices/viewer', { number, pdfPath });
    },
  });

  await servePublicFiles(app, {
    prefix: '/assets/pdfjs/',
    root: PDFJS_DIRECTORY,
    allowedPath: path => path.endsWith('.min.mjs'),
  });
}
