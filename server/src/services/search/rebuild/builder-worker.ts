import { parentPort } from 'node:worker_threads';
import { ShardBuilder } from './shard-builder.ts';

const builder = new ShardBuilder();
parentPort?.on('message', (rows: string[]) => {
  const bytes = builder.take(rows);
  parentPort?.postMessage(bytes, bytes && [bytes.data.buffer as ArrayBuffer]);
});
