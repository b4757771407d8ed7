import { IMAGE_BASE64 } from './chatFlows.js';
import { createOrder, SEPA_DETAILS } from './customerFlows.js';

/** A well-formed body for each route that takes one, at 1 February 2024. */
export function createRequestBodies({
  meterNumber,
  sku,
  partnerId,
  checkoutForm,
}) {
  const codeRequest = { email: 'someone@example.com', language: 'en' };
  const codeVerification = { email: 'someone@example.com', code: '123456' };
  const hvacState = { mode: 'heat', targetC: 21 };
  const order = createOrder({
    startDate: '2024-03-01',
    referralCode: 'ABCDEFGH',
  });
  return {
    'PATCH /devices/:id': { name: 'Car' },
    'POST /auth/request': codeRequest,
    'POST /auth/verify': codeVerification,
    'POST /console/api/auth/request': codeRequest,
    'POST /console/api/auth/verify': codeVerification,
    'POST /console/api/conversations/:id/photos': { base64: IMAGE_BASE64 },
    'POST /console/api/conversations/:id/resolution': { lastMessageId: 1 },
    'POST /contracts': order,
    'POST /contracts/:id/cancellation': {},
    'POST /contracts/:id/withdrawal': {},
    'POST /device-links': { state: 'state', code: 'code' },
    'POST /device-links/authorizations': { vendor: 'voltara' },
    'POST /me/email/request': codeRequest,
    'POST /me/email/verify': codeVerification,
    'POST /metering/intervals': [
      {
        meterNumber,
        start: '2024-01-20T00:00:00Z',
        valuesWh: [100],
        registerKwh: 50,
      },
    ],
    'POST /metering/watts': [{ meterNumber, watts: 400 }],
    'POST /photos': { base64: IMAGE_BASE64 },
    'POST /quotes': order,
    'POST /readings': {
      valueKwh: 100,
      readAt: '2024-02-01',
      photoPath: null,
      confirmed: true,
    },
    'POST /referrals/:id/reward': { reward: 'store' },
    'POST /solar-leads': {
      partnerId,
      phonePreferred: true,
      phone: '+49 30 23125100',
      hasConsented: true,
    },
    'POST /store/cart': { sku, quantity: '1' },
    'POST /store/cart/voucher': { idempotencyKey: 'key' },
    'POST /store/orders': { voucherCode: '', ...checkoutForm },
    'POST /wallet/vouchers': { amountEur: 1 },
    'PUT /deposit': { amountEur: 90 },
    'PUT /devices/:id/plan': { readyBy: '2024-02-02T06:00:00Z', targetPct: 80 },
    'PUT /devices/:id/schedule': {
      entries: [{ weekday: 1, time: '06:00', ...hvacState }],
    },
    'PUT /devices/:id/state': hvacState,
    'PUT /me/language': { language: 'en' },
    'PUT /me/name': { name: 'Mara Lindner' },
    'PUT /me/notifications': { readingReminderEnabled: true },
    'PUT /payment-method': SEPA_DETAILS,
    'PUT /price-cap': { priceCapCt: 35 },
    'PUT /refund-account': SEPA_DETAILS,
  };
}
