import { z } from 'zod';
import { contractSchema } from '../contracts/schemas.js';
import { customerSchema } from '../customers/schemas.js';
import { getHome } from './getHome.js';

const depositSchema = z.object({
  amountEur: z.number(),
  recommendedEur: z.number(),
  minEur: z.number(),
  maxEur: z.number(),
  breakEvenEur: z.number().nullable(),
  nextDebitDate: z.string().nullable(),
});

const monthSchema = z.object({
  kwh: z.number().nullable(),
  costEur: z.number().nullable(),
  depositEur: z.number().nullable(),
  isEstimated: z.boolean(),
});

const forecastSchema = z.object({
  yearEndDate: z.string(),
  yearlyKwh: z.number(),
  basis: z.enum(['quote', 'readings', 'intervals']),
  basisDayCount: z.number().nullable(),
  costEur: z.number(),
  pastDepositsEur: z.number(),
  remainingDepositCount: z.number(),
});

const homeSchema = z.object({
  today: z.string(),
  customer: customerSchema.pick({
    id: true,
    email: true,
    name: true,
    language: true,
  }),
  contract: contractSchema.nullable(),
  deposit: depositSchema.nullable(),
  month: monthSchema.nullable(),
  forecast: forecastSchema.nullable(),
  projectedBalanceEur: z.number().nullable(),
  currentPriceCt: z.number().nullable(),
  co2SavedKg: z.number().nullable(),
  readingContract: contractSchema
    .pick({
      meterNumber: true,
      startDate: true,
      endDate: true,
      settledUntil: true,
    })
    .nullable(),
  lastReading: z
    .object({ valueKwh: z.number(), readAt: z.string() })
    .nullable(),
  readingRequest: z
    .object({
      reason: z.enum(['opening', 'closing', 'outdated']),
      date: z.string(),
    })
    .nullable(),
});

export default async function registerHomeRoutes(app, { context }) {
  app.get('/home', {
    schema: { response: { 200: homeSchema } },
    handler: ({ session: { customerId, email, name, language } }) =>
      getHome(context, { id: customerId, email, name, language }),
  });
}
