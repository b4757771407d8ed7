import fc from 'fast-check';

/** Checks fc.property(...arbitraries, predicate) with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {
    seed: 20240101,
    numRuns: 200,
  });
}

/** Dates from 2020 to 2039, as 'YYYY-MM-DD'. */
export const dateArbitrary = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2039-12-31'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString().slice(0, 10));
