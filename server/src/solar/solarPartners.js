import {
  normalizePhone,
  rankSolarPartners,
  validateSolarLead,
} from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { findCurrentContract } from '../contracts/queries.js';
import { lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { enqueueEmail } from '../email/sendEmail.js';
import { NotFoundError, throwIfInvalid } from '../errors.js';
import {
  findSolarLead,
  findSolarPartner,
  insertSolarLead,
  listSolarPartners,
} from './queries.js';

/** The partners, with those for the customer's postcode first. */
export async function getSolarPartners(
  { pool, clock },
  { customerId, language },
) {
  const [contract, partners] = await Promise.all([
    findCurrentContract(pool, customerId, clock.now()),
    listSolarPartners(pool, { customerId, language }),
  ]);
  const postcode = contract?.postcode ?? null;
  return {
    postcode,
    items: rankSolarPartners(partners, postcode ?? ''),
    nextCursor: null,
  };
}

/** Stores a request for contact and e-mails the partner. A repeated one returns the first lead. */
export function createSolarLead({ pool, clock }, request) {
  const { customerId, partnerId, phonePreferred } = request;
  const now = clock.now();
  throwIfInvalid(validateSolarLead(request));
  const phone = phonePreferred ? normalizePhone(request.phone) : null;

  return runTransaction(pool, async db => {
    const { name, email } = await lockLoggedInCustomer(db, customerId);
    const partner = await findSolarPartner(db, partnerId);
    if (!partner) {
      throw new NotFoundError();
    }
    const { address, postcode, city } = await requireCurrentContract(
      db,
      customerId,
      now,
    );
    const lead = await insertSolarLead(db, { ...request, phone }, now);
    if (!lead) {
      return findSolarLead(db, request);
    }
    await enqueueEmail(db, {
      to: partner.email,
      language: 'de',
      template: 'solar.leadEmail',
      values: {
        customerName: name,
        email,
        phone,
        address,
        postcode,
        city,
        createdAt: now,
      },
      noteKeys: [phonePreferred ? 'solar.phoneNote' : 'solar.emailNote'],
    });
    return lead;
  });
}
