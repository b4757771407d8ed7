// The production worker, with the fake card processor handed in. It runs until it is killed.
import { createFakeBilling } from '../../dev/billing/createFakeBilling.js';
import { createPool } from '../../server/src/database/createPool.js';
import { ALL_JOBS } from '../../server/src/allJobs.js';
import { startWorker } from '../../server/src/jobs/startWorker.js';
import { createProductionContext } from '../../server/src/productionContext.js';

const context = createProductionContext();
const billing = await createFakeBilling({
  pool: createPool(context.config, context.logger),
});
await startWorker({ ...context, billing }, ALL_JOBS);
context.logger.info('Worker started');
