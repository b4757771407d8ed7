import authJobs from './auth/jobs.js';
import billingRunJobs from './billingRun/jobs.js';
import chargingJobs from './charging/jobs.js';
import chatJobs from './chat/jobs.js';
import contractJobs from './contracts/jobs.js';
import deviceVendorJobs from './deviceVendors/jobs.js';
import deviceJobs from './devices/jobs.js';
import emailJobs from './email/jobs.js';
import impactJobs from './impact/jobs.js';
import invoiceJobs from './invoices/jobs.js';
import meterJobs from './meters/jobs.js';
import paymentJobs from './payments/jobs.js';
import photoJobs from './photos/jobs.js';
import referralJobs from './referrals/jobs.js';
import switchJobs from './switches/jobs.js';
import walletJobs from './wallet/jobs.js';

/** Every Job that the worker runs. */
export const ALL_JOBS = [
  ...contractJobs,
  ...switchJobs,
  ...meterJobs,
  ...billingRunJobs,
  ...invoiceJobs,
  ...paymentJobs,
  ...authJobs,
  ...chargingJobs,
  ...chatJobs,
  ...deviceVendorJobs,
  ...deviceJobs,
  ...emailJobs,
  ...impactJobs,
  ...photoJobs,
  ...referralJobs,
  ...walletJobs,
];
