import { getLaterDate, toBerlinDate } from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import { queryRow, runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { OperatorError } from '../errors.js';
import { saveReading } from '../readings/queries.js';
import { recordReading } from '../readings/recordReading.js';
import { loadUsageModel } from '../usage/loadUsageModel.js';
import { assignMeter, endMeterAssignments } from './assignments.js';

function requirePossibleExchange(
  { contract, readings, lastIntervalDate },
  { date, meterType },
) {
  if (contract.endDate !== null && date > contract.endDate) {
    throw new OperatorError(
      `Exchange date ${date} is after the contract's end on ${contract.endDate}`,
    );
  }
  const laterReading = readings.findLast(({ readAt }) => readAt > date);
  if (laterReading) {
    throw new OperatorError(
      `Exchange date ${date} is before the old meter's reading of ${laterReading.readAt}`,
    );
  }
  const needsIntervals =
    contract.tariff === 'dynamic' || lastIntervalDate !== null;
  if (meterType === 'standard' && needsIntervals) {
    throw new OperatorError(
      `Contract ${contract.id} is billed on smart-meter intervals, so its meter type cannot become standard`,
    );
  }
}

function updateContractMeter(db, contractId, { meterNumber, meterType }) {
  return queryRow(
    db,
    `update contracts set meter_number = $2, meter_type = coalesce($3, meter_type)
     where id = $1
     returning *`,
    [contractId, meterNumber, meterType],
  );
}

/**
 * Replaces a contract's meter with meterNumber from 00:00 of date (today by
 * default). oldValueKwh is the old meter's last reading, newValueKwh the new
 * meter's first. Returns the date.
 */
export function exchangeMeter({ pool, clock }, { contractId, ...exchange }) {
  const now = clock.now();
  const {
    date = toBerlinDate(now),
    oldValueKwh,
    newValueKwh,
    meterType,
    confirmed,
  } = exchange;
  return runTransaction(pool, async db => {
    const previousContract = await lockContract(db, contractId);
    requirePossibleExchange(await loadUsageModel(db, previousContract, now), {
      date,
      meterType,
    });

    const reading = { contractId, readAt: date, origin: 'meter_exchange' };
    const { meterIndex } = await recordReading(
      db,
      previousContract,
      { ...reading, valueKwh: oldValueKwh, confirmed },
      now,
    );
    await saveReading(
      db,
      { ...reading, valueKwh: newValueKwh, meterIndex: meterIndex + 1 },
      now,
    );

    const contract = await updateContractMeter(db, contractId, exchange);
    if (contract.confirmedAt) {
      await endMeterAssignments(db, contractId, date);
      await assignMeter(db, contract, getLaterDate(date, contract.startDate));
    }
    await enqueueCustomerEmail(db, contract.customerId, {
      template: 'meters.exchangeEmail',
      values: {
        date,
        oldValueKwh,
        newValueKwh,
        oldMeterNumber: previousContract.meterNumber,
        newMeterNumber: contract.meterNumber,
      },
    });
    return date;
  });
}
