export type StoreOperation = 'put' | 'get' | 'getUrl' | 'delete';

/** Changes how the fake answers for keys that start with `prefix`. */
export interface StoreFault {
  prefix: string;
  /** Defaults to every operation. */
  operations?: StoreOperation[];
  /** Answers 503. */
  fail?: boolean;
  /** With `fail`, applies the operation first, like a response that is lost on its way back. */
  isApplied?: boolean;
  delayMs?: number;
  /** Waits until the faults of `prefix` are cleared. */
  hold?: boolean;
}
