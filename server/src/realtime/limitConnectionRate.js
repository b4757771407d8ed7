import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/**
 * Refuses a client address's socket connections past requestsPerMinute.
 * Socket.IO answers before Fastify, so the limit on routes does not count them.
 */
export function limitConnectionRate(io, { trustedProxies, requestsPerMinute }) {
  const isTrustedProxy = proxyAddr.compile(trustedProxies);
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });

  io.engine.on('connection', connection => {
    connection.clientAddress = proxyAddr(connection.request, isTrustedProxy);
  });
  io.use(async (socket, next) => {
    try {
      await limiter.consume(normalizeIP(socket.conn.clientAddress));
    } catch {
      next(new Error('TOO_MANY_REQUESTS'));
      return;
    }
    next();
  });
}
