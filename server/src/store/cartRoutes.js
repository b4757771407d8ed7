import { STORE_PAGE_CONFIG } from './access.js';
import { issueCartVoucher, loadCart } from './cart.js';
import { setCartQuantity } from './queries.js';
import { cartItemSchema, voucherChoiceSchema } from './schemas.js';
import { sendStorePage } from './sendStorePage.js';

export async function registerCartRoutes(app, { context }) {
  const { pool, clock } = context;

  app.get('/store/cart', {
    config: STORE_PAGE_CONFIG,
    schema: { querystring: voucherChoiceSchema },
    handler: async ({ session: { customerId }, query }, reply) =>
      sendStorePage(context, reply, 'cart', {
        cart: await loadCart(pool, { ...query, customerId }, clock.now()),
      }),
  });

  app.post('/store/cart', {
    config: STORE_PAGE_CONFIG,
    schema: { querystring: voucherChoiceSchema, body: cartItemSchema },
    handler: async ({ session: { customerId }, query, body }, reply) => {
      await setCartQuantity(pool, { ...body, customerId });
      return reply.redirect(`/store/cart?${new URLSearchParams(query)}`, 303);
    },
  });

  app.post('/store/cart/voucher', {
    config: STORE_PAGE_CONFIG,
    handler: async ({ session }, reply) => {
      await issueCartVoucher(context, session.customerId);
      return reply.redirect('/store/cart', 303);
    },
  });
}
