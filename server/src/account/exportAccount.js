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

async function exportCoreData(db, customerId, now) {
  const photos = await listCustomerPhotos(db, customerId);
  return {
    customer: await findCustomer(db, customerId),
    notifications: await getNotificationSettings(db, customerId),
    contracts: await listContracts(db, customerId, now),
    deposits: await listCustomerDeposits(db, customerId),
    readings: await listCustomerReadings(db, customerId),
    photos: photos.map(photo => ({ ...photo, path: getPhotoPath(photo.id) })),
  };
}

/** Everything that is stored about a customer (GDPR Art. 15 and 20). Photos are linked. */
export async function exportAccount(context, customerId) {
  await enforceRateLimit(context, {
    key: `export:${customerId}`,
    maxCount: MAX_HOURLY_EXPORT_COUNT,
    windowMs: HOUR_MS,
  });
  const { pool, config, clock } = context;
  const exportedAt = clock.now();
  const sections = await Promise.all([
    exportCoreData(pool, customerId, exportedAt),
    exportInvoiceData(pool, customerId),
    exportPaymentData(pool, customerId, config),
    exportRewardData(pool, customerId),
    exportDevicesData(pool, customerId),
    exportChatData(pool, customerId),
    exportConsumptionData(pool, customerId),
  ]);
  return Object.assign({ exportedAt }, ...sections);
}
