import { act, fireEvent, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { hideToast } from '../src/components/toastStore';
import type { DatePickerProps } from '../src/services/datePicker';
import { getReplica } from '../src/stores/goals/goalStore';
import { overrideServices } from './services';

export const PICKED_DATE = '2027-02-28';
export const PICKED_TIME = '18:30';

function StubDatePicker({ mode, onConfirm }: DatePickerProps) {
  const value = mode === 'date' ? PICKED_DATE : PICKED_TIME;
  return <Pressable role="button" aria-label="Confirm picker" onPress={() => onConfirm(value)} />;
}

/** Fixes the time at noon on Monday, 18 January 2027, and installs a stub date picker. */
export function setUpGoalScreenTests(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-18T12:00:00.000Z') });
    overrideServices({ DatePicker: StubDatePicker });
    hideToast();
  });
  afterEach(() => jest.useRealTimers());
}

/** Presses a control, then lets form validation and sheet transitions finish. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await finishTransitions();
}

export async function finishTransitions(): Promise<void> {
  // Closing a sheet takes two timers, and the second starts after the render that follows the first.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(300));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export function getRecords() {
  return getReplica().records;
}

export function getOpenTaskTitles(goalId: string | null): string[] {
  return getRecords()
    .getOpenTasks(goalId)
    .map((task) => task.title);
}
