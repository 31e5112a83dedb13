import * as z from 'zod';
import { Membership } from '../companies/membership.ts';
import { LANGUAGES } from '../language/language.ts';
import { Id, Instant, text } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { asPeopleWrite, EMAIL_PATTERN } from './national-domain.ts';

/** Stored with each consent, so that a change of its wording can ask again. */
export const CONSENT_VERSION = '2027-01';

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
  role: z.enum(['user', 'curator']),
  memberships: z.array(Membership).describe('The companies in which they work'),
  language: z.enum(LANGUAGES),
  consentAt: Instant.nullable().describe('Null until Profile setup'),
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

export const ProfileChange = Profile.extend({ language: z.enum(LANGUAGES) }).partial();
export type ProfileChange = z.output<typeof ProfileChange>;
