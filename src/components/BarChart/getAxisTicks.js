const STEP_MULTIPLES = [1, 2, 5, 10];
const MAX_STEP_COUNT = 4;

/** Round, evenly spaced axis values that span zero and all the values. */
export function getAxisTicks(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) {
    return [0, 1];
  }
  const smallestStep = (max - min) / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step =
    magnitude *
    STEP_MULTIPLES.find(multiple => multiple * magnitude >= smallestStep);

  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.ceil(max / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    // toPrecision turns 0.30000000000000004 back into 0.3.
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}
