import type { LiveEvent } from '#shared/live/live-api';
import type { Person } from '../person.ts';

/** Opens a person's event stream. The function that it gives waits for the stream to end, and gives its events. */
export async function listen(site: string, { token }: Person) {
  const { body } = await fetch(`${site}/api/events`, { headers: { authorization: `Bearer ${token}` } });
  const text = new Response(body).text();
  return async () => [...(await text).matchAll(/^data: (.+)$/gm)].map(([, data = '']) => JSON.parse(data) as LiveEvent);
}
