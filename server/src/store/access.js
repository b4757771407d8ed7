import { HOUR_MS, MINUTE_MS } from '@arnika/domain';
import { z } from 'zod';
import { createLinkToken } from '../auth/signedLinks.js';

// The app opens a link that lasts two minutes. Its page swaps the link's token
// for one in a cookie, so that no URL of the store can place an order.

const ENTRY_PATH = '/store-entry';
const LINK_LIFETIME_MS = 2 * MINUTE_MS;
const COOKIE_LIFETIME_MS = 2 * HOUR_MS;
const COOKIE_NAME = 'storeAccess';

/** The route config of a page that needs the store's cookie. */
export const STORE_PAGE_CONFIG = { allowsSignedLink: true };

/** An onRequest hook that offers the cookie's token to authenticateRequest. */
export async function readAccessCookie(request) {
  request.query.access ??= request.cookies[COOKIE_NAME];
}

export async function registerAccessRoutes(app, { context }) {
  app.post('/store-links', {
    schema: { response: { 200: z.object({ path: z.string() }) } },
    handler: ({ session }) => {
      const linkToken = createLinkToken(context, {
        sessionId: session.id,
        path: ENTRY_PATH,
        lifetimeMs: LINK_LIFETIME_MS,
      });
      return { path: `${ENTRY_PATH}?access=${linkToken}` };
    },
  });

  app.get(ENTRY_PATH, {
    config: { allowsSignedLink: true },
    handler: ({ session }, reply) => {
      const cookieToken = createLinkToken(context, {
        sessionId: session.id,
        path: '/store',
        lifetimeMs: COOKIE_LIFETIME_MS,
      });
      return reply
        .setCookie(COOKIE_NAME, cookieToken, {
          path: '/store',
          httpOnly: true,
          // Another site's form cannot post with this cookie.
          sameSite: 'lax',
          secure: context.config.publicUrl.startsWith('https:'),
        })
        .redirect('/store', 303);
    },
  });
}
