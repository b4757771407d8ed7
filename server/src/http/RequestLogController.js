import { LogController } from 'fastify';

/** Logs one line per request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const { statusCode, elapsedTime } = reply;
    reply.log.info(
      {
        req: request,
        statusCode,
        durationMs: Math.round(elapsedTime),
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}
