import { setImmediate } from 'node:timers/promises';

/** Works while another process answers. The question is sent in this turn of the event loop, so the work takes the next. */
export function whileAsking<Answer, Result>(question: Promise<Answer>, work: () => Result): Promise<[Answer, Result]> {
  return Promise.all([question, setImmediate().then(work)]);
}
