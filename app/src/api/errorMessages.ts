import { ApiError, LIMITS, type ErrorCode } from '@keel/core';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  account_deleted: 'This account has been deleted.',
  active_goal_limit: `You can have ${LIMITS.activeGoals} active goals. Finish or drop one first.`,
  attachment_encrypted: 'This PDF has a password. Remove the password and attach it again.',
  attachment_too_large: 'Files can be up to 10 MB each.',
  attachment_unreadable: 'This file is empty or damaged, so Keel can’t read it.',
  attachment_unsupported: 'Keel can’t read this kind of file. Attach a photo, PDF or text file.',
  checkout_unavailable: 'Pro can’t be bought on this device yet.',
  code_attempt_limit: 'Too many wrong tries. Ask for a new code.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_resend_too_soon: 'We just sent you a code. You can ask for another in 30 seconds.',
  conflict: 'This was changed on another device. Refresh and try again.',
  email_unverified: 'That account’s email isn’t verified. Continue with email instead.',
  export_in_progress: 'Your export is already being prepared.',
  export_limit: `You can export ${LIMITS.exportsPerDay} times a day. Try again tomorrow.`,
  insufficient_credits: 'Not enough credits',
  internal: 'Something went wrong on our side. Try again in a moment.',
  invalid_request: 'Keel couldn’t accept that. Check what you entered and try again.',
  mail_unavailable: 'We couldn’t send the email. Check the address, then try again.',
  network_unreachable: 'Can’t reach Keel. Check your connection and try again.',
  not_found: 'This is no longer available.',
  open_task_limit: 'You can have 5,000 open tasks. Finish or delete some first.',
  paid_request_limit: `You can send ${LIMITS.paidRequestsPerMinute} requests a minute. Wait a moment and try again.`,
  pinned_memory_limit: `You can pin ${LIMITS.pinnedMemoryItems} memories. Unpin one first.`,
  rate_limited: 'Too many attempts. Try again later.',
  refund_limit: `You’ve had ${LIMITS.provokedRefundsPerDay} requests refunded in a day, which is the limit. Try again tomorrow.`,
  reply_in_progress: 'Keel is still answering in this chat. Wait for it to finish.',
  request_too_large: 'That is too large to send.',
  service_unavailable: 'Keel is unavailable right now. Try again in a moment.',
  storage_unavailable: 'Files are unavailable right now. Try again in a moment.',
  subscription_active: 'Cancel Pro first, so that you aren’t billed again.',
  tool_unavailable: 'This tool isn’t available right now.',
  unauthenticated: 'We couldn’t confirm it’s you. Try again, or sign out and back in.',
  user_not_created: 'Your account isn’t set up yet. Sign out and back in.',
};

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return ERROR_MESSAGES[error.code];
  return 'Something went wrong. Try again.';
}
