import type * as z from 'zod';

export const API_PREFIX = '/api';

/** A random id that the app makes once per install. It counts a guest's views and ties a sign-in code to its device. */
export const INSTALL_HEADER = 'x-install-id';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

/**
 * - `anyone`: guests too; a token that has expired is taken as none.
 * - `token`: holds one, even a curator who still owes the second factor.
 * - `account`: signed in, even if suspended or before Profile setup.
 * - `user`: as `account` for reading; writing also needs a finished profile, the present consent and no suspension.
 * - `curator`: a `user` with that role.
 */
export type Access = 'anyone' | 'token' | 'account' | 'user' | 'curator';

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: string;
  readonly access: Access;
  /** The caller must have signed in, or confirmed the sign-in with a code, in the last ten minutes. */
  readonly fresh?: true;
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** The request is multipart, with one `file` of at most this size. Other inputs go in the query. */
  readonly upload?: { readonly maxBytes: number };
  /** The call makes a record, and honours `Idempotency-Key`. */
  readonly creates?: true;
  /** JSON of this shape, no content, a file's bytes, or server-sent events. */
  readonly response: z.ZodType | 'nothing' | 'file' | 'events';
}

export type Endpoints = Readonly<Record<string, Endpoint>>;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type Sent<E extends Endpoint> = { [P in Part & keyof E]: P extends 'query' ? z.output<E[P]> : z.input<E[P]> };

/** What a handler receives. */
export type Received<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type JsonReply<E extends Endpoint> = z.output<E['response']>;

type UrlValue = string | number | boolean | readonly (string | number)[] | null | undefined;

/** An endpoint's path and query on the server. Lists are joined with commas, and empty values left out. */
export function pathOf<E extends Endpoint>(endpoint: E, request: Omit<Sent<E>, 'body'>): string {
  const { params = {}, query = {} } = request as Partial<Record<Part, Record<string, UrlValue>>>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).map(([name, value]): [string, string] => [name, String(value ?? '')]);
  const search = new URLSearchParams(pairs.filter(([, value]) => value !== '')).toString();
  return API_PREFIX + path + (search && `?${search}`);
}
