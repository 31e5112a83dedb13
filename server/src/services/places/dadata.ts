import type * as z from 'zod';
import { askProvider } from './address-provider.ts';

export function askDadata<Reply>(
  apiUrl: string,
  token: string,
  method: string,
  body: object,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  return askProvider(new URL(`/suggestions/api/4_1/rs/${method}`, apiUrl).href, reply, {
    method: 'POST',
    headers: { authorization: `Token ${token}`, 'content-type': 'application/json', accept: 'application/json' },
    body: JSON.stringify(body),
  });
}
