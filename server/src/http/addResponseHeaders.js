import helmet from 'helmet';

// @fastify/helmet would build this middleware again for each request.
const setSecurityHeaders = helmet({
  // TLS ends at the proxy, and debug builds of the app use plain HTTP.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

/** Adds the headers that every response has. */
export function addResponseHeaders(app, clock) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-request-id': request.id,
      // The app corrects a wrong phone clock by this header.
      date: clock.now().toUTCString(),
    });
    setSecurityHeaders(request.raw, reply.raw, done);
  });
}
