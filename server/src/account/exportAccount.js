import { HOUR_MS } from '@arnika/domain';
import { exportChatData } from '../chat/customerData.js';
import { exportConsumptionData } from '../consumption/customerData.js';
import { listContracts } from '../contracts/queries.js';
import { getNotificationSettings } from '../customers/notificationSettings.js';
import { findCustomer } from '../customers/queries.js';
import { exportDevicesData } from '../devices/customerData.js';
import { exportInvoiceData } from '../invoices/customerData.js';
import { exportPaymentData } from '../payments/customerData.js';
import { getPhotoPath } from '../photos/photos.js';
import { exportRewardData } from '../rewards/customerData.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import {
  listCustomerDeposits,
  listCustomerPhotos,
  listCustomerReadings,
} from './queries.js';

const MAX_HOURLY_EXPORT_COUNT = 10;

/** Everything that is stored about a customer (GDPR Art. 15 and 20). Photos are linked. */
export async function exportAccount(context, customerId) {
  await enforceRateLimit(context, {
    key: `export:${customerId}`,
    maxCount: MAX_HOURLY_EXPORT_COUNT,
    windowMs: HOUR_MS,
  });
  const { pool, config, clock } = context;
  const photos = await listCustomerPhotos(pool, customerId);
  return {
    exportedAt: clock.now(),
    customer: await findCustomer(pool, customerId),
    notifications: await getNotificationSettings(pool, customerId),
    contracts: await listContracts(pool, customerId, clock.now()),
    deposits: await listCustomerDeposits(pool, customerId),
    readings: await listCustomerReadings(pool, customerId),
    photos: photos.map(photo => ({ ...photo, path: getPhotoPath(photo.id) })),
    ...(await exportInvoiceData(pool, customerId)),
    ...(await exportPaymentData(pool, customerId, config)),
    ...(await exportRewardData(pool, customerId)),
    ...(await exportDevicesData(pool, customerId)),
    ...(await exportChatData(pool, customerId)),
    ...(await exportConsumptionData(pool, customerId)),
  };
}
