import {
  calculateRecommendedDepositEur,
  getInitialDepositEur,
  projectFromQuote,
  toBerlinDate,
  validateQuoteRequest,
} from '@arnika/domain';
import { throwIfInvalid, ValidationError } from '../errors.js';
import { findTariff } from '../tariffs/queries.js';

export async function createQuote({ pool, clock }, request) {
  throwIfInvalid(validateQuoteRequest(request));
  const tariff = await findTariff(
    pool,
    request.postcode,
    toBerlinDate(clock.now()),
  );
  if (!tariff) {
    throw new ValidationError({
      code: 'POSTCODE_NOT_SUPPLIED',
      field: 'postcode',
    });
  }
  const isDynamic = request.tariff === 'dynamic';
  const prices = {
    workPriceCt: isDynamic ? tariff.expectedDynamicPriceCt : tariff.workPriceCt,
    baseFeeEur: tariff.baseFeeEur,
    dynamicComponentCt: isDynamic ? tariff.dynamicComponentCt : null,
  };
  const recommendedEur = calculateRecommendedDepositEur(
    prices,
    projectFromQuote(request.yearlyKwh),
  );
  return {
    ...prices,
    recommendedEur,
    depositEur: getInitialDepositEur(recommendedEur),
  };
}
