import {
  savePriceCapOffer,
  saveTariff,
} from '../../server/src/tariffs/queries.js';

export async function seedTariffs({ pool }) {
  await saveTariff(pool, {
    postcodePrefix: '',
    validFrom: '2020-01-01',
    workPriceCt: 30,
    baseFeeEur: 10,
    dynamicComponentCt: 20,
    expectedDynamicPriceCt: 28,
  });
  await savePriceCapOffer(pool, { priceCapCt: 35, monthlyFeeEur: 2.9 });
  await savePriceCapOffer(pool, { priceCapCt: 40, monthlyFeeEur: 1.9 });
  await savePriceCapOffer(pool, { priceCapCt: 45, monthlyFeeEur: 0.9 });
}
