import type { Instant } from '@/domain/time';
import type { Clock } from '@/ports/clock';

/** A clock at an adjustable offset from `baseClock`. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  getNow(): Instant {
    return this.baseClock.getNow() + this.offsetMs;
  }

  setTime(instant: Instant): void {
    this.offsetMs = instant - this.baseClock.getNow();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
