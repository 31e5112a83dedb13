import { expect, it } from 'vitest';
import { readEventStream } from './event-stream';

it('reads the same events wherever the stream is cut, even inside a letter', async () => {
  const bytes = new TextEncoder().encode(': hello\n\ndata: {"a":"я"}\n\ndata:2\r\n\r\ndata: unfinished');
  for (let cut = 0; cut <= bytes.length; cut++) {
    const body = new ReadableStream<Uint8Array>({
      start(stream) {
        stream.enqueue(bytes.slice(0, cut));
        stream.enqueue(bytes.slice(cut));
        stream.close();
      },
    });
    const events: string[] = [];
    await readEventStream(body, (data) => events.push(data));
    expect(events).toEqual(['{"a":"я"}', '2']);
  }
});
