import { validateReading } from '@arnika/domain';
import { ApiError } from '../../api/ApiError';
import i18n from '../../i18n';
import { translateViolation } from '../../i18n/errorMessages';
import { getToday } from '../../stores/clock';
import { requestConfirmation } from '../../stores/confirmation';
import { useConnectivity } from '../../stores/connectivity';
import { submitItem } from '../../stores/offlineQueue';

// Offline, the cached readings catch a typo while the customer is still at the meter.
function validateAndSubmit({ reading, photoBase64, knownReadings }) {
  const violation = validateReading(reading, {
    readings: knownReadings,
    today: getToday(),
  });
  if (violation && !useConnectivity.getState().isOnline) {
    throw new ApiError({
      ...violation,
      status: 422,
      message: translateViolation(violation),
    });
  }
  return submitItem({ type: 'reading', payload: reading, photoBase64 });
}

function confirmHighValue(message) {
  return requestConfirmation({
    icon: 'alert-outline',
    title: i18n.t('readings.highValue'),
    message,
    confirmLabel: i18n.t('readings.confirm'),
    cancelLabel: i18n.t('readings.correct'),
  });
}

/**
 * Sends or queues a reading, and asks the customer about an unusually high one.
 * Resolves to 'sent', 'queued' or 'cancelled'; a refusal throws an ApiError.
 */
export async function submitReading(submission) {
  try {
    return await validateAndSubmit(submission);
  } catch (error) {
    if (error.code !== 'READING_NEEDS_CONFIRMATION') {
      throw error;
    }
    if (!(await confirmHighValue(error.message))) {
      return 'cancelled';
    }
    return validateAndSubmit({
      ...submission,
      reading: { ...submission.reading, confirmed: true },
    });
  }
}
