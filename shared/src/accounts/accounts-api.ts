import * as z from 'zod';
import type { Endpoints } from '../http/endpoint.ts';
import { pageOf, PageQuery } from '../http/page.ts';
import { ById, Id, Instant } from '../validation/fields.ts';
import { says } from '../validation/rule.ts';
import { Email, ProfileChange, User } from './user.ts';

const Code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), says({ en: 'The code has 6 digits', ru: 'В коде 6 цифр' }));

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
    response: z.object({ expiresInSeconds: z.number() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'anyone',
    summary: 'Exchange the code for a token, from the device that asked for it',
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
