import { PRODUCT_CATEGORIES } from '@arnika/domain';
import { z } from 'zod';
import { catalogIdSchema } from '../catalog/schemas.js';
import { NotFoundError } from '../errors.js';
import { STORE_PAGE_CONFIG } from './access.js';
import { loadCart } from './cart.js';
import { findArtwork, findProduct, listProducts } from './queries.js';
import { sendStorePage } from './sendStorePage.js';

const ARTWORK_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  // An SVG that is opened as a page could otherwise run scripts on our origin.
  'content-security-policy':
    "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:",
};

export async function registerProductRoutes(app, { context }) {
  const { pool, clock } = context;

  app.get('/store', {
    config: STORE_PAGE_CONFIG,
    schema: {
      querystring: z.object({
        category: z.enum(PRODUCT_CATEGORIES).optional(),
      }),
    },
    handler: async ({ session, query }, reply) => {
      const [products, cart] = await Promise.all([
        listProducts(pool),
        loadCart(pool, session, clock.now()),
      ]);
      const listInCategory = category =>
        products.filter(product => product.category === category);
      return sendStorePage(context, reply, 'catalog', {
        cart,
        categories: PRODUCT_CATEGORIES.filter(
          category => listInCategory(category).length > 0,
        ),
        category: query.category,
        products: query.category ? listInCategory(query.category) : products,
      });
    },
  });

  app.get('/store/products/:sku', {
    config: STORE_PAGE_CONFIG,
    schema: { params: z.object({ sku: catalogIdSchema }) },
    handler: async ({ session, params }, reply) => {
      const [product, cart] = await Promise.all([
        findProduct(pool, params.sku),
        loadCart(pool, session, clock.now()),
      ]);
      // The link was on a page from before the product was withdrawn.
      if (!product) {
        return reply.redirect('/store', 303);
      }
      return sendStorePage(context, reply, 'product', { product, cart });
    },
  });

  app.get('/store/artwork/:hash', {
    config: { auth: 'public' },
    schema: { params: z.object({ hash: z.hash('sha256') }) },
    handler: async ({ params }, reply) => {
      const artwork = await findArtwork(pool, params.hash);
      if (!artwork) {
        throw new NotFoundError();
      }
      return reply
        .headers(ARTWORK_HEADERS)
        .type(artwork.type)
        .send(artwork.content);
    },
  });
}
