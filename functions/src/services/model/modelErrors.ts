import { ModelError } from './modelProvider';

const REFUSAL_CODES = ['content_filter', 'content_policy_violation', 'moderation_blocked'];
const OVERLOAD_STATUSES = [429, 503, 529];

interface ProviderFailure {
  code?: string | null;
  message?: string;
  status?: number;
}

/** Classifies an error object from a provider's response or stream. */
export function classifyFailure({ code, message = '', status }: ProviderFailure): ModelError {
  if (code && REFUSAL_CODES.includes(code)) return new ModelError('refused', message, status);
  const isOverloaded =
    code === 'rate_limit_exceeded' || (status !== undefined && OVERLOAD_STATUSES.includes(status));
  return new ModelError(
    isOverloaded ? 'overloaded' : 'interrupted',
    `Model request failed with status ${status} and code ${code}`,
    status,
  );
}

/** Converts anything that the `openai` client throws. */
export function toModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  const { status, error: body } = error as { status?: number; error?: ProviderFailure };
  return classifyFailure({ code: body?.code, message: body?.message, status });
}
