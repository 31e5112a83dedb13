import { onTestFinished } from 'vitest';
import type { Person } from '../person.ts';

/** Opens a person's live events, and collects their text as it comes. */
export async function openEvents(url: string, { token }: Person) {
  const closing = new AbortController();
  onTestFinished(() => closing.abort());
  const reply = await fetch(`${url}/api/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: closing.signal,
  });
  const events = { text: '', hasEnded: false };
  const collect = new WritableStream<string>({ write: (text) => void (events.text += text) });
  const end = () => (events.hasEnded = true);
  reply.body!.pipeThrough(new TextDecoderStream()).pipeTo(collect).then(end, end);
  return events;
}
