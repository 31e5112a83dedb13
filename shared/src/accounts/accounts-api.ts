import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id, Instant } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { ProfileChange, User } from './user.ts';
import { EmailOrPhone } from './way-in.ts';

export const CODE_DIGITS = { short: 6, long: 16 } as const;

const Code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d+$/.test(code) && (code.length === CODE_DIGITS.short || code.length === CODE_DIGITS.long),
    says({ en: 'Enter all the digits of the code', ru: 'Введите все цифры кода' }),
  );

export const WithCode = z.object({ code: Code });
const Proof = EmailOrPhone.safeExtend(WithCode.shape);

const CodeSent = z.object({
  digits: z.int().describe('6, or 16 when many codes have been asked for this e-mail'),
  expiresInSeconds: z.number().describe('At the least'),
});
export type CodeSent = z.output<typeof CodeSent>;

export const SignIn = z.object({
  id: Id,
  device: z.string().describe('The User-Agent that signed in'),
  createdAt: Instant,
  lastSeenAt: Instant,
  isCurrent: z.boolean(),
});
export type SignIn = z.output<typeof SignIn>;

export const accountsApi = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'anyone',
    summary: 'Send a one-time code by mail or SMS. It signs in, confirms a sign-in, or proves a new way in',
    body: EmailOrPhone,
    response: CodeSent,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anyone',
    summary: 'Exchange the code for a token, from the device that asked for it. A token sent with this ends',
    body: Proof,
    response: z.object({ token: z.string(), user: User, isNew: z.boolean().describe('Profile setup is still due') }),
  },
  confirm: {
    method: 'POST',
    path: '/auth/confirm',
    access: 'account',
    summary: 'Make this sign-in fresh for ten minutes, with a code sent to one of my ways in',
    body: Proof,
    response: 'nothing',
  },
  offerAuthenticator: {
    method: 'POST',
    path: '/auth/authenticator',
    access: 'token',
    summary: 'The key for the authenticator app of a curator who has none yet',
    response: z.object({
      secret: z.string().describe('Base32'),
      uri: z.string().describe('otpauth://, for a QR code'),
    }),
  },
  passSecondFactor: {
    method: 'POST',
    path: '/auth/second-factor',
    access: 'token',
    summary: 'Finish a curator’s sign-in with the authenticator’s code. The first one enrols it',
    body: WithCode,
    response: User,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'token',
    summary: 'Revoke this token',
    response: 'nothing',
  },
  me: { method: 'GET', path: '/me', access: 'token', summary: 'Read my profile', response: User },
  changeMe: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    summary: 'Set up or change my profile',
    body: ProfileChange,
    response: User,
  },
  setWayIn: {
    method: 'PUT',
    path: '/me/way-in',
    access: 'user',
    fresh: true,
    summary: 'Add or replace the e-mail or phone that signs me in, with a code sent to the new one',
    body: Proof,
    response: User,
  },
  removeWayIn: {
    method: 'DELETE',
    path: '/me/way-in/:method',
    access: 'user',
    fresh: true,
    summary: 'Stop signing in with my e-mail or my phone. One of them must stay',
    params: z.object({ method: z.enum(['email', 'phone']) }),
    response: User,
  },
  signIns: {
    method: 'GET',
    path: '/me/sign-ins',
    access: 'account',
    summary: 'List where I am signed in',
    query: PageQuery,
    response: pageOf(SignIn),
  },
  endSignIn: {
    method: 'DELETE',
    path: '/me/sign-ins/:id',
    access: 'account',
    summary: 'End one of my sign-ins',
    params: ById,
    response: 'nothing',
  },
} as const satisfies Endpoints;
