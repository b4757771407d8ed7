import {
  addDays,
  DAY_MS,
  getPriceCapEnd,
  getPriceCapStart,
  toBerlinDate,
  validatePriceCapOrder,
} from '@arnika/domain';
import { repriceContract } from '../consumption/repriceDays.js';
import { lockCurrentContract } from '../contracts/currentContract.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError, ValidationError } from '../errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { lockPricesForShare } from '../prices/queries.js';
import { publishEvent } from '../realtime/events.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { listPriceCapOffers } from '../tariffs/queries.js';
import {
  getPriceCapStatus,
  listRunningPriceCaps,
} from './getPriceCapStatus.js';
import { endPriceCaps, extendPriceCap, insertPriceCap } from './queries.js';

const MAX_DAILY_CHANGE_COUNT = 50;

/**
 * Calls applyChange(db, { contract, priceCaps }, now) under the locks. It
 * returns the confirmation e-mail, or null if it changed nothing.
 */
async function changePriceCaps(context, customerId, applyChange) {
  await enforceRateLimit(context, {
    key: `priceCap:${customerId}`,
    maxCount: MAX_DAILY_CHANGE_COUNT,
    windowMs: DAY_MS,
  });
  await runTransaction(context.pool, async db => {
    await lockPricesForShare(db);
    const now = context.clock.now();
    const contract = await lockCurrentContract(db, customerId, now);
    const priceCaps = await listRunningPriceCaps(db, contract.id, now);
    const email = await applyChange(db, { contract, priceCaps }, now);
    if (email) {
      await repriceContract(db, contract, toBerlinDate(now));
      await enqueueCustomerEmail(db, customerId, email);
      await publishEvent(db, 'prices:update', { customerId });
      await enqueueJob(
        db,
        'replanCharging',
        { customerId },
        { key: `replanCharging:${customerId}` },
      );
    }
  });
  return getPriceCapStatus(context, customerId);
}

async function requireOffer(db, priceCapCt) {
  const offers = await listPriceCapOffers(db);
  const offer = offers.find(candidate => candidate.priceCapCt === priceCapCt);
  if (!offer) {
    throw new ValidationError({
      code: 'PRICE_CAP_NOT_OFFERED',
      field: 'priceCapCt',
    });
  }
  return offer;
}

/** Adds a cap or changes to another. Ordering the running cap takes back its removal. */
export function orderPriceCap(context, { customerId, priceCapCt }) {
  return changePriceCaps(context, customerId, async (db, terms, now) => {
    const { contract, priceCaps } = terms;
    const startsAt = getPriceCapStart(terms, priceCapCt, now);
    const violation = validatePriceCapOrder(contract, startsAt);
    if (violation) {
      throw new ConflictError(violation);
    }

    const runningCap = priceCaps.find(
      priceCap => priceCap.priceCapCt === priceCapCt,
    );
    if (runningCap?.endsAt === null) {
      return null;
    }
    if (runningCap) {
      await extendPriceCap(db, runningCap);
      return { template: 'priceCap.orderedEmail', values: runningCap };
    }

    const priceCap = {
      ...(await requireOffer(db, priceCapCt)),
      contractId: contract.id,
      startsAt,
    };
    await endPriceCaps(db, contract.id, startsAt);
    await insertPriceCap(db, priceCap);
    return { template: 'priceCap.orderedEmail', values: priceCap };
  });
}

/** Ends the cap with the current month. */
export function removePriceCap(context, { customerId }) {
  return changePriceCaps(
    context,
    customerId,
    async (db, { contract, priceCaps }, now) => {
      if (!priceCaps.some(({ endsAt }) => endsAt === null)) {
        return null;
      }
      const endsAt = getPriceCapEnd(now);
      await endPriceCaps(db, contract.id, endsAt);
      return {
        template: 'priceCap.removedEmail',
        values: { lastDate: addDays(toBerlinDate(endsAt), -1) },
      };
    },
  );
}
