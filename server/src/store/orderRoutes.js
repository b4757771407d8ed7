import { NotFoundError } from '../errors.js';
import { describeSchemaIssue } from '../http/describeSchemaIssue.js';
import { createPage, PAGE_QUERY_LIMIT } from '../http/paging.js';
import {
  idempotencyHeadersSchema,
  idParamsSchema,
  numericCursorQuerySchema,
} from '../http/schemas.js';
import { STORE_PAGE_CONFIG } from './access.js';
import { getCheckout, placeOrder } from './checkout.js';
import { findOrder, listOrders } from './queries.js';
import {
  addressSchema,
  orderFormSchema,
  voucherChoiceSchema,
} from './schemas.js';
import { sendStorePage } from './sendStorePage.js';

export async function registerOrderRoutes(app, { context }) {
  // A refused form comes back with status 200, because the app replaces a page
  // that has an error status, and with it what the customer has typed.
  async function sendCheckoutPage(
    reply,
    { voucherCode, refusedForm, issues = [] },
  ) {
    const { customerId } = reply.request.session;
    const checkout = await getCheckout(context, { customerId, voucherCode });
    if (checkout.cart.lines.length === 0) {
      return reply.redirect('/store/cart', 303);
    }
    return sendStorePage(context, reply, 'checkout', {
      ...checkout,
      address: refusedForm ?? checkout.address,
      violations: issues.map(describeSchemaIssue),
      hasCartChanged:
        refusedForm && refusedForm.cartFingerprint !== checkout.cartFingerprint,
    });
  }

  app.get('/store/checkout', {
    config: STORE_PAGE_CONFIG,
    schema: { querystring: voucherChoiceSchema },
    handler: ({ query }, reply) => sendCheckoutPage(reply, query),
  });

  app.post('/store/orders', {
    config: STORE_PAGE_CONFIG,
    schema: { headers: idempotencyHeadersSchema, body: orderFormSchema },
    handler: async ({ session, headers, body }, reply) => {
      const { voucherCode, cartFingerprint } = body;
      const { data: deliveryAddress, error } = addressSchema.safeParse(body);
      if (error) {
        return sendCheckoutPage(reply, {
          voucherCode,
          refusedForm: body,
          issues: error.issues,
        });
      }
      const order = await placeOrder(context, {
        customerId: session.customerId,
        idempotencyKey: headers['idempotency-key'] ?? body.idempotencyKey,
        cartFingerprint,
        voucherCode,
        deliveryAddress,
      });
      return order
        ? reply.redirect(`/store/orders/${order.id}`, 303)
        : sendCheckoutPage(reply, { voucherCode, refusedForm: body });
    },
  });

  app.get('/store/orders', {
    config: STORE_PAGE_CONFIG,
    schema: { querystring: numericCursorQuerySchema },
    handler: async ({ session: { customerId }, query }, reply) => {
      const orders = await listOrders(context.pool, {
        ...query,
        customerId,
        maxCount: PAGE_QUERY_LIMIT,
      });
      const page = createPage(orders, order => order.sequenceNumber);
      return sendStorePage(context, reply, 'orders', page);
    },
  });

  app.get('/store/orders/:id', {
    config: STORE_PAGE_CONFIG,
    schema: { params: idParamsSchema },
    handler: async ({ session: { customerId }, params }, reply) => {
      const order = await findOrder(context.pool, {
        customerId,
        orderId: params.id,
      });
      if (!order) {
        throw new NotFoundError();
      }
      return sendStorePage(context, reply, 'order', { order });
    },
  });
}
