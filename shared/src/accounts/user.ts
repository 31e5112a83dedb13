import * as z from 'zod';
import { Membership } from '../companies/membership.ts';
import { LANGUAGES } from '../language/language.ts';
import { Id, Instant, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { asPeopleWrite, EMAIL_PATTERN } from './national-domain.ts';

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .overwrite(asPeopleWrite)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

export const User = z.object({
  id: Id,
  email: z.string().nullable().describe('Null for an account that signs in only by phone'),
  name: z.string().describe('Empty until Profile setup'),
  phone: z.string().describe('E.164; empty until Profile setup'),
  provedPhone: z.string().nullable().describe('The number that signs in. `phone` is only a contact'),
  role: z.enum(['user', 'curator']),
  memberships: z.array(Membership).describe('The companies in which they work'),
  language: z.enum(LANGUAGES),
  consentAt: Instant.nullable().describe('Null until Profile setup'),
  isConsentDue: z.boolean().describe('They agreed to an earlier version, and must agree again before they write'),
  secondFactorDue: z
    .enum(['enrol', 'verify'])
    .nullable()
    .describe('What a curator must do before this sign-in opens anything'),
  isFresh: z.boolean().optional().describe('From `GET /me`: this sign-in may export, delete and change a way in'),
  suspendedReason: z.string().nullable(),
  createdAt: Instant,
});
export type User = z.output<typeof User>;

export const Profile = z.object({
  name: text(100).min(1),
  phone: text(40).min(1).describe('As people type it, such as 8 (916) 123-45-67'),
  consent: z
    .boolean()
    .refine((given) => given, says({ en: 'We need your consent to continue', ru: 'Без согласия продолжить нельзя' })),
});

export const ProfileChange = Profile.extend({
  language: z.enum(LANGUAGES),
  consentVersion: text(40).describe('The version that was shown. Any but the present one gives 409'),
}).partial();
export type ProfileChange = z.output<typeof ProfileChange>;
