import type { Clock } from '../../server/src/platform/clock';

/** Follows `source`, which may stand still, at a distance that can be changed. */
export class MovableClock implements Clock {
  #offset = 0;

  constructor(private readonly source: () => number = Date.now) {}

  now(): number {
    return this.source() + this.#offset;
  }

  advance(duration: number): void {
    this.#offset += duration;
  }
}
