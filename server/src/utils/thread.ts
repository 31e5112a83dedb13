import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import './keep-wasm-code.ts';

/** A thread that answers each message with one of its own, and ends when it is disposed of. */
export class Thread<Question, Answer> implements AsyncDisposable {
  readonly #worker: Worker;
  readonly #ending = new AbortController();
  #failure: Error | undefined;

  /** The program is a module beside the caller's, named without its extension. */
  constructor(program: string, callerUrl: string, options?: WorkerOptions) {
    this.#worker = new Worker(new URL(program + extname(callerUrl), callerUrl), options);
    this.#worker.on('error', (error: Error) => (this.#failure = error)).on('exit', () => this.#ending.abort());
  }

  /**
   * One question at a time. The `moved` arrays are handed over rather than copied, and are left empty here.
   * It throws what the program threw, or an `AbortError` if the thread ended without a word.
   */
  async ask(question: Question, moved: readonly ArrayBufferView[] = []): Promise<Answer> {
    if (this.#failure) throw this.#failure;
    const buffers = moved.map(({ buffer }) => buffer as ArrayBuffer);
    this.#worker.postMessage(question, buffers);
    const [answer] = (await once(this.#worker, 'message', { signal: this.#ending.signal })) as [Answer];
    return answer;
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.#worker.terminate();
  }
}
