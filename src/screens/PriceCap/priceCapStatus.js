import { addDays, toBerlinDate } from '@arnika/domain';
import { fetchPriceCap } from '../../api/prices';
import { useResource } from '../../stores/useResource';

export function usePriceCap() {
  return useResource('priceCap', fetchPriceCap);
}

/** The last day of a cap that ends at the instant endsAt, a midnight. */
export function getLastDate(endsAt) {
  return addDays(toBerlinDate(endsAt), -1);
}

/** The pill's `label` and `tone`, and a `note`, for the running caps of GET /price-cap. */
export function describePriceCaps(t, [cap, nextCap], now) {
  if (cap.endsAt && !nextCap) {
    const note = t('priceCap.note.ending', {
      lastDate: getLastDate(cap.endsAt),
    });
    return { label: t('priceCap.status.ending'), tone: 'warning', note };
  }
  if (new Date(cap.startsAt) > now) {
    return {
      label: t('priceCap.status.booked'),
      tone: 'info',
      note: t('priceCap.note.booked', cap),
    };
  }
  return {
    label: t('priceCap.status.active'),
    tone: 'success',
    note: nextCap
      ? t('priceCap.note.changing', nextCap)
      : t('priceCap.note.active', cap),
  };
}
