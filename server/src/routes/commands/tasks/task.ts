import type { Services } from '../../../services/services.ts';

/** A command's work on the data. Its input, progress and result cross a socket, so they are JSON. */
export interface Task<Input = never, Progress = unknown, Result = unknown> {
  name: string;
  run(services: Services, input: Input, report: (progress: Progress) => void): Promise<Result>;
}

export function task<Input, Progress, Result>(
  name: string,
  run: (services: Services, input: Input, report: (progress: Progress) => void) => Promise<Result>,
): Task<Input, Progress, Result> {
  return { name, run };
}

/** The socket carries one line of JSON each: a request, then any progress, then a result or an error. */
export interface TaskRequest {
  name: string;
  input: unknown;
}

export type TaskEvent =
  { kind: 'progress'; progress: unknown } | { kind: 'result'; result: unknown } | { kind: 'error'; message: string };
