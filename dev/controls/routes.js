import { MINUTE_MS } from '@arnika/domain';
import { Eta } from 'eta';
import { z } from 'zod';
import { servePublicFiles } from '../../server/src/http/registerAssets.js';
import { instantSchema } from '../../server/src/http/schemas.js';
import { hasCustomers } from '../backend/hasCustomers.js';
import { runDueJobs, runQueuedJobs } from '../backend/runJobs.js';
import { TEST_LOGINS } from '../demo/testLogins.js';

// The clock keeps running, so setting the same time twice moves it back a little.
const BACKWARD_TOLERANCE_MS = 5 * MINUTE_MS;

const eta = new Eta({ views: import.meta.dirname });
const config = { auth: 'public' };

export default async function registerControlRoutes(
  app,
  { context, jobs, inbox },
) {
  const { pool, clock, billing } = context;

  await servePublicFiles(app, {
    prefix: '/dev/assets/',
    root: `${import.meta.dirname}/public`,
  });

  app.get('/dev', { config }, async (request, reply) => {
    const page = eta.render('page', {
      now: clock.now(),
      testLogins: Object.values(TEST_LOGINS),
      billingOutcome: await billing.getOutcome(),
      emails: inbox.listEmails().slice(0, 30),
    });
    return reply.type('text/html; charset=utf-8').send(page);
  });

  app.post('/dev/clock', {
    config,
    schema: { body: z.object({ now: instantSchema }) },
    handler: async ({ body }, reply) => {
      if (
        clock.now() - body.now > BACKWARD_TOLERANCE_MS &&
        (await hasCustomers(pool))
      ) {
        return reply.code(422).send({
          code: 'CLOCK_BACKWARDS',
          field: 'now',
          message: `now must not be before ${clock.now().toISOString()} on a database with customers`,
        });
      }
      await runQueuedJobs(context, jobs);
      await clock.set(body.now);
      await runDueJobs(context, jobs);
      return { now: clock.now() };
    },
  });

  app.get('/dev/emails', {
    config,
    schema: { querystring: z.object({ to: z.string().optional() }) },
    handler: async ({ query }) => {
      await runQueuedJobs(context, jobs);
      const items = inbox
        .listEmails(query.to)
        .map(({ to, subject, text }) => ({ to, subject, text }));
      return { items, nextCursor: null };
    },
  });

  app.get('/dev/emails/:id', { config }, (request, reply) => {
    const email = inbox
      .listEmails()
      .find(({ id }) => String(id) === request.params.id);
    return email
      ? reply.type('text/html; charset=utf-8').send(email.html)
      : reply.callNotFound();
  });

  app.put('/dev/billing', {
    config,
    schema: {
      body: z.object({ outcome: z.enum(['succeed', 'fail', 'cancel']) }),
    },
    handler: async ({ body }) => {
      await billing.setOutcome(body.outcome);
      return body;
    },
  });
}
