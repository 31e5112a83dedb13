import { parentPort } from 'node:worker_threads';
import { compactShard, type Compaction } from './compaction.ts';
import { shardToBytes, type ShardNames } from './shard-bytes.ts';

parentPort?.on('message', ([task, names]: [Compaction, ShardNames]) => {
  const bytes = shardToBytes({ ...compactShard(task), ...names });
  parentPort?.postMessage(bytes, [bytes.data.buffer as ArrayBuffer]);
});
