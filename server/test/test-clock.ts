import type { Clock } from '../src/shared/clock.ts';

/** Follows real time until it is set; then it stands still. */
export class TestClock implements Clock {
  #frozen: number | undefined;
  #ahead = 0;

  now() {
    return new Date((this.#frozen ?? Date.now()) + this.#ahead);
  }

  set(time: string) {
    this.#frozen = Date.parse(time);
    this.#ahead = 0;
  }

  advance(milliseconds: number) {
    this.#ahead += milliseconds;
  }
}
