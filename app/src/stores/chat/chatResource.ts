import type { AccountResource } from '../../session/accountResource';
import { loadDrafts, resetDrafts } from './draftStore';
import { resetReplies } from './replyStore';
import { forgetUnansweredRequests } from './requestReply';
import { resetTitleIndex } from './titleIndex';

export const chatResource: AccountResource = {
  start() {
    // A screen that was still closing after the last sign-out may have loaded that account's titles.
    resetTitleIndex();
    return loadDrafts();
  },
  stop() {
    resetReplies();
    forgetUnansweredRequests();
    resetDrafts();
    resetTitleIndex();
  },
};
