import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` when `mode` is `date`, `HH:mm` when it is `time`. */
  initialValue: string;
  /** Receives a value in the format of `initialValue`. */
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/**
 * Open for as long as it is mounted: as a sheet on iOS, as a dialog on Android. The parent unmounts it
 * in `onConfirm` and `onCancel`.
 */
export type DatePickerComponent = ComponentType<DatePickerProps>;
