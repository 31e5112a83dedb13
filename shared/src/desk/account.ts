import * as z from 'zod';
import { User } from '../accounts/user.ts';
import { Instant, text } from '../validation/fields.ts';

/** Counting stops here, so that an agency's review opens as fast as anybody's. */
export const MOST_COUNTED = 100;

export const AccountSummary = User.pick({
  id: true,
  name: true,
  email: true,
  phone: true,
  language: true,
  role: true,
  suspendedReason: true,
  createdAt: true,
}).extend({ publishedCount: z.int().describe(`Counted up to ${MOST_COUNTED}`) });
export type AccountSummary = z.output<typeof AccountSummary>;

export const AccountMeasure = z.object({
  action: z.enum(['suspend', 'restore', 'end_sign_ins']),
  reason: z.string().nullable(),
  curatorName: z.string(),
  at: Instant,
});
export type AccountMeasure = z.output<typeof AccountMeasure>;

export const Account = AccountSummary.extend({
  measures: z.array(AccountMeasure).describe('The last twenty, newest first'),
});
export type Account = z.output<typeof Account>;

export const SUSPENSION_REASON = { minLength: 10, maxLength: 500 };
export const Suspension = z.object({ reason: text(SUSPENSION_REASON.maxLength).min(SUSPENSION_REASON.minLength) });
