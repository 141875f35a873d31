import type { LogFields } from './services';

/**
 * Returns the log fields of `error`. They exclude its message, because SMTP, model and JSON errors
 * quote addresses and user content.
 */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const { code, status } = error as { code?: string | number; status?: number };
  const stackFrames = error.stack?.replace(error.message, '').split('\n').slice(1, 9).join('\n');
  return { errorName: error.constructor.name, errorCode: code, errorStatus: status, stackFrames };
}
