import { inLane } from '../../../utils/lanes.ts';
import { Thread } from '../../../utils/thread.ts';
import { compactShard, type Compaction } from './compaction.ts';
import { arraysOf, shardToBytes, type ShardBytes, type ShardNames } from './shard-bytes.ts';

/** A smaller shard is compacted in the time that starting a thread would take from this one. */
const FEWEST_APART = 128;

/** Takes the task's arrays. The thread ends with its work, and so all its garbage is freed at once. */
export async function compactApart(task: Compaction, names: ShardNames): Promise<ShardBytes> {
  if (task.shard.size < FEWEST_APART) return shardToBytes({ ...compactShard(task), ...names });
  return await inLane(async () => {
    await using thread = new Thread<[Compaction, ShardNames], ShardBytes>('./compaction-worker', import.meta.url);
    return await thread.ask([task, names], arraysOf(task.shard));
  });
}
