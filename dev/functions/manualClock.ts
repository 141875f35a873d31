import type { Clock } from '@keel/functions/services/services';
import { add, type Duration } from 'date-fns';

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private currentTime = new Date();

  now(): Date {
    return new Date(this.currentTime);
  }

  set(time: Date | string): void {
    this.currentTime = new Date(time);
  }

  advance(duration: Duration): void {
    this.currentTime = add(this.currentTime, duration);
  }
}
