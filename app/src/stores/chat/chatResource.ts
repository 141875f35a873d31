import type { AccountResource } from '../../session/accountResource';
import { loadDrafts, resetDrafts } from './draftStore';
import { resetReplies } from './replyStore';
import { forgetUnansweredRequests } from './requestReply';
import { resetTitleIndex } from './titleIndex';

export const chatResource: AccountResource = {
  start: loadDrafts,
  stop() {
    resetReplies();
    forgetUnansweredRequests();
    resetDrafts();
    resetTitleIndex();
  },
};
