import { enqueueJobs } from '../jobs/queue.js';
import { decryptText } from '../security/secrets.js';
import { callProvider } from './callProvider.js';
import { deleteUnusedLinks } from './queries.js';

/** Deletes the customer's links that no device uses, and queues their revocation at the vendor. */
export async function revokeUnusedLinks(db, customerId) {
  const links = await deleteUnusedLinks(db, customerId);
  await enqueueJobs(
    db,
    'revokeVendorTokens',
    links.map(payload => ({ payload })),
  );
}

export function revokeVendorTokens(context, { vendor, encryptedRefreshToken }) {
  return callProvider(context, vendor, 'revokeTokens', {
    refreshToken: decryptText(context.config, encryptedRefreshToken),
  });
}
