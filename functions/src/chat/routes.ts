import { chatEndpoints } from '@keel/core';
import { defineRoute, type Route } from '../http/route';
import {
  listConversations,
  listMessages,
  listTitleChanges,
  renameConversation,
} from './conversations';
import { deleteConversation } from './deleteConversation';
import { reportReply, setProposalStatus } from './replyFeedback';
import { requestStop } from './replyLease';
import { refreshReplyState } from './replyState';
import { streamReply } from './streamReply';

const createReplyRoute: Route = {
  method: chatEndpoints.createReply.method,
  path: chatEndpoints.createReply.path,
  handle: streamReply,
};

export const chatRoutes: Route[] = [
  defineRoute(chatEndpoints.listConversations, ({ services, userId, input }) =>
    listConversations(services, userId, input.cursor),
  ),
  defineRoute(chatEndpoints.listTitleChanges, ({ services, userId, input }) =>
    listTitleChanges(services, userId, input.cursor),
  ),
  defineRoute(chatEndpoints.renameConversation, ({ services, userId, input }) =>
    renameConversation(services, userId, input),
  ),
  defineRoute(chatEndpoints.deleteConversation, async ({ services, userId, input }) => {
    await deleteConversation(services, { userId, conversationId: input.conversationId });
    return {};
  }),
  defineRoute(chatEndpoints.listMessages, ({ services, userId, input }) =>
    listMessages(services, userId, input),
  ),
  createReplyRoute,
  defineRoute(chatEndpoints.getReply, ({ services, userId, input }) =>
    refreshReplyState(services, { userId, messageId: input.messageId }),
  ),
  defineRoute(chatEndpoints.stopReply, async ({ services, userId, input }) => {
    await requestStop(services, { userId, messageId: input.messageId });
    return {};
  }),
  defineRoute(chatEndpoints.setProposalStatus, ({ services, userId, input }) =>
    setProposalStatus(services, { userId, messageId: input.messageId }, input.status),
  ),
  defineRoute(chatEndpoints.reportReply, async ({ services, userId, input }) => {
    await reportReply(services, { userId, messageId: input.messageId }, input.reason);
    return {};
  }),
];
