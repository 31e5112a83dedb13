import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id, Instant } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { Email, ProfileChange, User } from './user.ts';

export const CODE_DIGITS = { short: 6, long: 16 } as const;

const Code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d+$/.test(code) && (code.length === CODE_DIGITS.short || code.length === CODE_DIGITS.long),
    says({ en: 'Enter all the digits of the code', ru: 'Введите все цифры кода' }),
  );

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
    summary: 'Send a one-time sign-in code',
    body: z.object({ email: Email }),
    response: CodeSent,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anyone',
    summary: 'Exchange the code for a token, from the device that asked for it. A token sent with this ends',
    body: z.object({ email: Email, code: Code }),
    response: z.object({ token: z.string(), user: User, isNew: z.boolean().describe('Profile setup is still due') }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'Revoke this token',
    response: 'nothing',
  },
  me: { method: 'GET', path: '/me', access: 'account', summary: 'Read my profile', response: User },
  changeMe: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    summary: 'Set up or change my profile',
    body: ProfileChange,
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
