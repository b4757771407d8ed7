import { enqueueVoucherExpiries, expireVoucher } from './vouchers.js';

export default [
  {
    name: 'enqueueVoucherExpiries',
    cron: '* * * * *',
    run: enqueueVoucherExpiries,
  },
  { name: 'expireVoucher', run: expireVoucher },
];
