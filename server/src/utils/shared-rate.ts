import { setTimeout as sleep } from 'node:timers/promises';

/** Gives a pass-through for streams. Those that flow through it at once share the rate, and one alone is not slowed. */
export function sharedRate(bytesASecond: number): (chunks: AsyncIterable<Buffer>) => AsyncGenerator<Buffer> {
  let [flowing, freeAt] = [0, 0];
  return async function* (chunks) {
    flowing++;
    try {
      for await (const chunk of chunks) {
        if (flowing > 1) {
          const wait = Math.max(0, freeAt - performance.now());
          freeAt = performance.now() + wait + (1000 * chunk.length) / bytesASecond;
          await sleep(wait);
        }
        yield chunk;
      }
    } finally {
      flowing--;
    }
  };
}
