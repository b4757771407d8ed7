import { findPlan, listCharges } from '../charging/queries.js';
import { deleteAuthorization } from '../deviceVendors/queries.js';
import { revokeUnusedLinks } from '../deviceVendors/revokeLinks.js';
import { listScheduleEntries } from '../heating/queries.js';
import { deleteCustomerDevices, listCustomerDevices } from './queries.js';

/** The customer's devices for the data export, without vendor tokens. */
export async function exportDevicesData(db, customerId) {
  const devices = [];
  for (const device of await listCustomerDevices(db, customerId)) {
    const { id, kind, vendor, externalId, name, state, lastSeenAt } = device;
    devices.push({
      kind,
      vendor,
      externalId,
      name,
      state,
      lastSeenAt,
      schedule: await listScheduleEntries(db, id),
      plan: await findPlan(db, id),
      charges: await listCharges(db, id),
    });
  }
  return { devices };
}

export async function deleteDevicesData(db, customerId) {
  await deleteAuthorization(db, customerId);
  await deleteCustomerDevices(db, customerId);
  await revokeUnusedLinks(db, customerId);
}
