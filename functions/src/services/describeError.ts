import type { LogFields } from './services';

const MAX_STACK_FRAME_COUNT = 8;
const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/gm;

/**
 * Returns the log fields of `error`. They exclude its message, because SMTP, model and JSON errors
 * quote addresses and user content.
 */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  const { code, status } = error as { code?: string | number; status?: number };
  // A message can hold a pasted stack trace, and can differ from the one that `stack` begins with.
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME);
  const stackFrames = frames?.slice(0, MAX_STACK_FRAME_COUNT).join('\n');
  return { errorName: error.constructor.name, errorCode: code, errorStatus: status, stackFrames };
}
