import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  attachment_unreadable: 400,
  attachment_unsupported: 400,
  attachment_encrypted: 400,
  unauthenticated: 401,
  email_unverified: 401,
  account_deleted: 401,
  insufficient_credits: 402,
  not_found: 404,
  user_not_created: 409,
  conflict: 409,
  reply_in_progress: 409,
  export_in_progress: 409,
  subscription_active: 409,
  tool_unavailable: 409,
  checkout_unavailable: 409,
  active_goal_limit: 409,
  open_task_limit: 409,
  pinned_memory_limit: 409,
  request_too_large: 413,
  attachment_too_large: 413,
  rate_limited: 429,
  code_resend_too_soon: 429,
  code_attempt_limit: 429,
  paid_request_limit: 429,
  refund_limit: 429,
  export_limit: 429,
  internal: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `network_unreachable` is raised by the app when a request gets no response. */
export type ErrorCode = ServerErrorCode | 'network_unreachable';

/** Failure of an API request. `message` is for logs; the app maps `code` to the user's text. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ServerErrorCode[]),
    message: z.string(),
  }),
});
