import { ApiError, getToolInputError, type ToolRequest } from '@keel/core';

/** Throws `invalid_request` if the tool cannot work with the message. Call it before the charge. */
export function assertToolInput(
  toolRequest: ToolRequest,
  text: string,
  attachmentCount: number,
): void {
  const error = getToolInputError(toolRequest, text, attachmentCount);
  if (!error) return;
  const field = attachmentCount > 0 ? 'attachmentIds' : 'text';
  throw new ApiError('invalid_request', `action.${field}: ${error}`);
}
