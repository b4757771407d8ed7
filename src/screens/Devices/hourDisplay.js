import { UNKNOWN_VALUE } from '../../i18n/useFormat';

/** "24.2 ct", or that the hour has no price yet. format is useFormat's result. */
export function describePrice(t, format, { priceCt }) {
  return priceCt === null
    ? t('devices.plan.noPrice')
    : t('devices.plan.price', { price: format.formatNumber(priceCt, 1) });
}

/** "220 g CO₂". */
export function describeCo2(t, { co2gPerKwh }) {
  return co2gPerKwh === null
    ? UNKNOWN_VALUE
    : t('devices.plan.co2', { co2gPerKwh });
}
