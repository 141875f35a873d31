let accountController = new AbortController();

/** Returns the signal that fires when the current account signs out. */
export function getAccountSignal(): AbortSignal {
  return accountController.signal;
}

/** Ends every request, stream and poll, so that no late response reaches the next account. */
export function abortAccountRequests(): void {
  accountController.abort();
  accountController = new AbortController();
}

/**
 * Runs `operation` with a controller that aborts when one of `signals` does. Expo's polyfill of
 * `AbortSignal.any` would leave a listener on the account's signal for each request.
 */
export async function runAbortable<Result>(
  signals: AbortSignal[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (signals.some(({ aborted }) => aborted)) abort();
  for (const signal of signals) signal.addEventListener('abort', abort);
  try {
    return await operation(controller);
  } finally {
    for (const signal of signals) signal.removeEventListener('abort', abort);
  }
}
