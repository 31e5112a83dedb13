import { Semaphore } from 'async-mutex';

/** Runs at most `most` pieces of work for one key at a time, and remembers a key only while it has any. */
export function fewAtOnce(most: number): <Result>(key: string, work: () => Promise<Result>) => Promise<Result> {
  const queues = new Map<string, Semaphore>();
  return async (key, work) => {
    const queue = queues.get(key) ?? new Semaphore(most);
    queues.set(key, queue);
    try {
      return await queue.runExclusive(work);
    } finally {
      if (queues.get(key)?.getValue() === most) queues.delete(key);
    }
  };
}
