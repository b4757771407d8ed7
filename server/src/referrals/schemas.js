import { normalizeReferralCode, REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { z } from 'zod';

export const referralCodeSchema = z
  .string()
  .overwrite(normalizeReferralCode)
  .regex(/^[A-Z\d]{8}$/);

export const rewardSchema = z.enum(Object.keys(REWARD_AMOUNTS_EUR));

export const referralSchema = z.object({
  id: z.string(),
  status: z.enum(['signed_up', 'successful', 'cancelled']),
  reward: rewardSchema.nullable(),
  createdAt: z.date(),
  successDate: z.string().nullable(),
});
