import {
  ApiError,
  attachmentSchema,
  calculatePrice,
  deriveUserMessageId,
  type Attachment,
  type Goal,
  type ReplyAction,
  type ReplyRequest,
  type ToolRequest,
} from '@keel/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { readArtifact } from '../artifacts/readArtifact';
import { readAttachments } from '../attachments/bindAttachments';
import type { StoredAttachment } from '../attachments/records';
import { CREDIT_COSTS } from '../config/creditCosts';
import type { Versioned } from '../database/optimisticWrite';
import { getGoalCollection, getTaskCollection } from '../goals/records';
import type { Services } from '../services/services';
import { createMessagePreview } from './preview';
import {
  isRunning,
  readTurnReplies,
  requireMessage,
  type Intent,
  type MessageLocation,
  type StoredReply,
} from './records';

export const EXTRACT_TASKS_PREFIX = 'Turn this into tasks:';

/** The user message that a request adds, or rewrites if `isEdit`. */
export interface PromptPlan {
  type: 'prompt';
  userMessageId: string;
  isEdit: boolean;
  text: string;
  attachments: Attachment[];
  /** The stored files of `attachments` that must be bound to the conversation. */
  uploads: Versioned<StoredAttachment>[];
  toolRequest: ToolRequest;
  intent: Intent;
  price: number;
  obsoleteReplyIds: string[];
}

/** Another reply to the user message of `previousReply`. */
interface RepeatPlan {
  type: 'repeat';
  previousReply: StoredReply;
  toolRequest: ToolRequest;
  price: number;
  obsoleteReplyIds: string[];
}

export type TurnPlan = PromptPlan | RepeatPlan;

type ActionOfType<Type> = Extract<ReplyAction, { type: Type }>;

interface PlanContext extends MessageLocation {
  services: Services;
  requestId: string;
}

/** Checks the records that the request's action refers to, in one parallel round trip. */
export function planTurn(
  services: Services,
  userId: string,
  { requestId, conversationId, action }: ReplyRequest,
): Promise<TurnPlan> {
  const context = { services, userId, conversationId, requestId };
  switch (action.type) {
    case 'send':
      return planSend(context, action);
    case 'regenerate':
      return planRegenerate(context, action);
    case 'edit':
      return planEdit(context, action);
    case 'extract_tasks':
      return planExtractTasks(context, action);
    case 'split_task':
      return planSplitTask(context, action);
    case 'revise_artifact':
      return planReviseArtifact(context, action);
  }
}

export function requireGoal(services: Services, userId: string, goalId: string): Promise<Goal> {
  return requireRecord('goalId', getGoalCollection(services.firestore, userId).doc(goalId));
}

async function planSend(
  context: PlanContext,
  { text, toolRequest, attachmentIds }: ActionOfType<'send'>,
): Promise<TurnPlan> {
  const uploads = await readAttachments(context.services, context.userId, attachmentIds);
  const attachments = uploads.map(({ record }) => attachmentSchema.parse(record));
  return createPromptPlan(context, { text, toolRequest, uploads, attachments });
}

async function planRegenerate(
  context: PlanContext,
  { messageId }: ActionOfType<'regenerate'>,
): Promise<TurnPlan> {
  const previousReply = await requireMessage(context.services, context, messageId);
  if (previousReply.role !== 'assistant') {
    throw new ApiError('invalid_request', `action.messageId: ${messageId} is not a reply`);
  }
  if (isRunning(previousReply)) {
    throw new ApiError('reply_in_progress', `Reply ${messageId} is ${previousReply.status}`);
  }
  return {
    type: 'repeat',
    previousReply,
    toolRequest: previousReply.turn.toolRequest,
    price: previousReply.price,
    obsoleteReplyIds: previousReply.status === 'failed' ? [messageId] : [],
  };
}

async function planEdit(
  context: PlanContext,
  { messageId, text }: ActionOfType<'edit'>,
): Promise<TurnPlan> {
  const [message, replies] = await Promise.all([
    requireMessage(context.services, context, messageId),
    readTurnReplies(context.services, context.userId, messageId),
  ]);
  if (message.role !== 'user') {
    throw new ApiError('invalid_request', `action.messageId: ${messageId} is not a user message`);
  }
  if (replies.some(isRunning)) {
    throw new ApiError('reply_in_progress', `A reply to message ${messageId} is running`);
  }
  const { toolRequest, intent } = message.turn;
  return createPromptPlan(context, {
    userMessageId: messageId,
    isEdit: true,
    text,
    attachments: message.attachments,
    toolRequest,
    // "Turn into tasks" sends its source message in place of the text, which would drop the edit.
    intent: intent.type === 'extract_tasks' ? { type: 'chat' } : intent,
    obsoleteReplyIds: replies.map(({ id }) => id),
  });
}

async function planExtractTasks(
  context: PlanContext,
  { messageId, goalId }: ActionOfType<'extract_tasks'>,
): Promise<TurnPlan> {
  const [source] = await Promise.all([
    requireMessage(context.services, context, messageId),
    goalId && requireGoal(context.services, context.userId, goalId),
  ]);
  if (source.text === '') {
    throw new ApiError('invalid_request', `action.messageId: message ${messageId} has no text`);
  }
  return createPromptPlan(context, {
    text: `${EXTRACT_TASKS_PREFIX} “${createMessagePreview(source)}”`,
    intent: { type: 'extract_tasks', sourceMessageId: messageId, goalId },
  });
}

async function planSplitTask(
  context: PlanContext,
  { goalId, taskId }: ActionOfType<'split_task'>,
): Promise<TurnPlan> {
  const { services, userId } = context;
  const [goal, task] = await Promise.all([
    requireGoal(services, userId, goalId),
    taskId && requireRecord('taskId', getTaskCollection(services.firestore, userId).doc(taskId)),
  ]);
  return createPromptPlan(context, {
    text: task ? `Make it smaller: ${task.title}` : `Plan the first steps for: ${goal.title}`,
    intent: { type: 'split_task', goalId, taskId },
  });
}

async function planReviseArtifact(
  context: PlanContext,
  { artifactId, instruction }: ActionOfType<'revise_artifact'>,
): Promise<TurnPlan> {
  const { services, userId, conversationId } = context;
  const artifact = await readArtifact(services, userId, artifactId);
  if (artifact?.conversationId !== conversationId) {
    throw new ApiError('not_found', `artifactId: no artifact ${artifactId} in the conversation`);
  }
  return createPromptPlan(context, {
    text: instruction,
    toolRequest: { tool: 'artifact', kind: artifact.kind },
    intent: { type: 'revise_artifact', artifactId },
  });
}

function createPromptPlan(
  { requestId }: PlanContext,
  fields: Pick<PromptPlan, 'text'> & Partial<PromptPlan>,
): PromptPlan {
  const { text, toolRequest = { tool: 'none' } } = fields;
  return {
    type: 'prompt',
    userMessageId: deriveUserMessageId(requestId),
    isEdit: false,
    attachments: [],
    uploads: [],
    toolRequest,
    intent: { type: 'chat' },
    price: calculatePrice(CREDIT_COSTS, toolRequest, text),
    obsoleteReplyIds: [],
    ...fields,
  };
}

async function requireRecord<StoredRecord extends { deletedAt: string | null }>(
  fieldName: string,
  reference: DocumentReference<StoredRecord>,
): Promise<StoredRecord> {
  const record = (await reference.get()).data();
  if (!record || record.deletedAt) {
    throw new ApiError('not_found', `${fieldName}: no record ${reference.id}`);
  }
  return record;
}
