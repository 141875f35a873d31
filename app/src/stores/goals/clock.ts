import { toCalendarDate } from '@keel/core';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { getDeviceTimeZone } from '../../session/timeZone';

const MINUTE_MS = 60_000;

interface ClockState {
  now: Date;
  today: string;
  timeZone: string;
}

export function readClock(): ClockState {
  const now = new Date();
  const timeZone = getDeviceTimeZone();
  return { now, today: toCalendarDate(now, timeZone), timeZone };
}

export const useClockStore = create<ClockState>(readClock);

/** Updates the clock on each full minute and on return to the app. Returns a function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const updateClock = (): void => {
    clearTimeout(timer);
    useClockStore.setState(readClock());
    timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  updateClock();
  const unsubscribe = focusManager.subscribe((isFocused) => isFocused && updateClock());
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useNow(): Date {
  return useClockStore((clock) => clock.now);
}

/** Returns the user's current date as `YYYY-MM-DD`. */
export function useToday(): string {
  return useClockStore((clock) => clock.today);
}

export function useTimeZone(): string {
  return useClockStore((clock) => clock.timeZone);
}
