export const HVAC_MODES = ['off', 'heat', 'cool', 'fan', 'auto'];
export const TARGET_C_LIMITS = { minimum: 10, maximum: 30, step: 0.5 };

/** Whether a unit in this mode regulates to its target temperature. */
export function usesTargetTemperature(mode) {
  return mode !== 'off' && mode !== 'fan';
}

/** A violation unless targetC is from 10 to 30 in steps of 0.5. */
export function validateTargetC(targetC) {
  const { minimum, maximum, step } = TARGET_C_LIMITS;
  if (targetC >= minimum && targetC <= maximum && targetC % step === 0) {
    return null;
  }
  return {
    code: 'TARGET_TEMPERATURE_INVALID',
    field: 'targetC',
    values: TARGET_C_LIMITS,
  };
}
