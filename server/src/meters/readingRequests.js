import {
  addDays,
  getBillingYear,
  getLaterDate,
  getReadingRequest,
  toBerlinDate,
} from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import {
  executeStatement,
  queryRows,
  runTransaction,
} from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { enqueueJobs } from '../jobs/queue.js';
import { loadUsageModel } from '../usage/loadUsageModel.js';

// A smart meter gets this long to deliver before the customer is asked to read it.
const FIRST_DELIVERY_DAY_COUNT = 5;

/** Queues requestReading for each contract whose opening or closing reading is due. */
export async function enqueueReadingRequests({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const contracts = await queryRows(
    pool,
    `select id from contracts
     where reading_request_date <= $1 and (meter_type = 'standard' or start_date <= $2)`,
    [today, addDays(today, -FIRST_DELIVERY_DAY_COUNT)],
  );
  await enqueueJobs(
    pool,
    'requestReading',
    contracts.map(({ id }) => ({
      payload: { contractId: id },
      key: `requestReading:${id}`,
    })),
  );
}

function scheduleNextRequest(db, contract, afterDate) {
  const closingDate = getBillingYear(contract, afterDate).end;
  return executeStatement(
    db,
    'update contracts set reading_request_date = $2 where id = $1',
    [contract.id, closingDate > afterDate ? closingDate : null],
  );
}

function getMissingReadingDate(model) {
  const request = getReadingRequest(model);
  if (request === null || request.reason === 'outdated') {
    return null;
  }
  // An earlier reading that is still missing has already been requested.
  return getLaterDate(request.date, model.contract.readingRequestDate);
}

/** Asks once, by e-mail, for the reading that is due, unless it is known. */
export function requestReading({ pool, clock }, { contractId }) {
  return runTransaction(pool, async db => {
    const contract = await lockContract(db, contractId);
    const model = await loadUsageModel(db, contract, clock.now());
    const { readingRequestDate, startDate, meterNumber } = contract;
    if (readingRequestDate === null || readingRequestDate > model.today) {
      return;
    }
    const date = getMissingReadingDate(model);
    await scheduleNextRequest(db, contract, date ?? model.today);
    if (date) {
      const kind = date === startDate ? 'opening' : 'closing';
      await enqueueCustomerEmail(db, contract.customerId, {
        template: `meters.${kind}ReadingEmail`,
        values: { date, meterNumber },
      });
    }
  });
}
