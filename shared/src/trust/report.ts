import * as z from 'zod';
import type { Text } from '../language/language.ts';
import { Id, Instant, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';

export const LISTING_REPORT_REASONS = [
  'unavailable',
  'wrong_price',
  'wrong_facts',
  'duplicate',
  'fraud',
  'other',
] as const;
export const DEAL_REPORT_REASONS = ['fraud', 'abuse', 'no_show', 'other'] as const;

const ReportReason = z.enum([...LISTING_REPORT_REASONS, ...DEAL_REPORT_REASONS]);
export type ReportReason = z.output<typeof ReportReason>;

export const reportReasonNames: Record<ReportReason, Text> = {
  unavailable: { en: 'Already sold or let', ru: 'Уже продано или сдано' },
  wrong_price: { en: 'Wrong price or hidden costs', ru: 'Неверная цена или скрытые платежи' },
  wrong_facts: { en: 'Wrong facts or photos', ru: 'Неверное описание или фото' },
  duplicate: { en: 'Duplicate', ru: 'Дубль' },
  fraud: { en: 'Looks like fraud', ru: 'Похоже на мошенничество' },
  abuse: { en: 'Rudeness or spam', ru: 'Грубость или спам' },
  no_show: { en: 'Did not come to a meeting', ru: 'Неявка на встречу' },
  other: { en: 'Something else', ru: 'Другое' },
};

export const MAX_REPORT_TEXT = 2000;

export interface NewReport {
  reason: ReportReason;
  text?: string;
}

const explainsOther = [
  ({ reason, text }: NewReport): boolean => reason !== 'other' || Boolean(text),
  says({ en: 'Tell us what is wrong', ru: 'Расскажите, что не так' }, ['text']),
] as const;

const particulars = { text: text(MAX_REPORT_TEXT).optional() };

export const NewListingReport = z
  .object({ reason: z.enum(LISTING_REPORT_REASONS), ...particulars })
  .refine(...explainsOther);
export const NewDealReport = z.object({ reason: z.enum(DEAL_REPORT_REASONS), ...particulars }).refine(...explainsOther);

export const Report = z.object({
  id: Id,
  reporterId: Id,
  subjectUserId: Id.describe('The owner of the listing, or the other side of the deal or conversation'),
  listingId: Id.nullable(),
  dealId: Id.nullable(),
  conversationId: Id.nullable(),
  reason: ReportReason,
  text: z.string(),
  status: z.enum(['open', 'resolved', 'dismissed']),
  resolution: z.string().nullable().describe('The curator’s note'),
  resolvedAt: Instant.nullable(),
  createdAt: Instant,
});
export type Report = z.output<typeof Report>;
