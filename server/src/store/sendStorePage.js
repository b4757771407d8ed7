import {
  formatEur,
  getDeliveryDayCount,
  MAX_PRODUCT_QUANTITY,
} from '@arnika/domain';
import { sendPage } from '../http/sendPage.js';

/** Answers with templates/store/<name>.eta, adding what every store page can use. */
export function sendStorePage({ config }, reply, name, data) {
  const { language } = reply.request.session;
  return sendPage(reply, `store/${name}`, {
    company: config.supplier.company,
    maxQuantity: MAX_PRODUCT_QUANTITY,
    formatEur: amountEur => formatEur(amountEur, language),
    getDeliveryDayCount,
    ...data,
  });
}
