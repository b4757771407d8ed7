export const BIDDING_ZONE = { name: 'DE-LU', eicCode: '10Y1001A1001A82H' };

// The day-ahead auction clears between -500 and 5,000 €/MWh, and its limits
// move outwards when they are approached.
export const WHOLESALE_PRICE_LIMITS = {
  minimum: -9999,
  maximum: 9999,
  decimalCount: 2,
};
