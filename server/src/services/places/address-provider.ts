import type * as z from 'zod';
import type { AddressSuggestion, AddressSuggestions, Place } from '#shared/places/place';

export interface AddressProvider {
  name: AddressSuggestions['source'];
  suggest(typed: string): Promise<AddressSuggestion[]> | AddressSuggestion[];
  /** The place's `city` is empty when the provider names none. */
  confirm(ref: string): Promise<Place | undefined> | Place | undefined;
}

/** Well inside the app's 15 seconds, since somebody is typing. */
const TIMEOUT_MS = 4000;

/** Its errors never name the URL, which may hold a token. */
export async function askProvider<Reply>(url: string, reply: z.ZodType<Reply>, request?: RequestInit): Promise<Reply> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await response.text();
  if (!response.ok) throw new Error(`The provider answered ${response.status}`);
  return reply.parse(JSON.parse(body));
}
