import { addCalendarDays, toCalendarDate, type PersonaKey, type ToolRequest } from '@keel/core';
import type { Behavior, RequestKind } from '../../dev/fakes/model/behavior';
import type { SignedInClient } from '../../dev/functions/accounts';
import { model } from '../fixtures';

export interface SampleExchange {
  /** Also selects the request at the fake model, so no other test may send it. */
  prompt: string;
  persona?: PersonaKey;
  toolRequest?: ToolRequest;
  requestKind?: RequestKind;
  reply?: Behavior;
}

function getDateAfter(dayCount: number): string {
  return addCalendarDays(toCalendarDate(new Date(), 'UTC'), dayCount);
}

export const DRIFT_EXCHANGE: SampleExchange = {
  prompt: 'Should I redo the logo before launch?',
  persona: 'brutally_honest',
  reply: {
    text: '**No.** Nobody has turned you down over a logo, because you haven’t asked anybody. The logo is the comfortable job. The calls are the real one.',
  },
};

export const PLAN_EXCHANGE: SampleExchange = {
  prompt: 'need pricing, a landing page, talk to people?? beta in six weeks',
  persona: 'executive_assistant',
  reply: {
    text: 'Calls come first: they decide the price and the page. Here is the order.',
    functionCalls: [
      {
        name: 'propose_changes',
        arguments: {
          newGoal: { title: 'Launch the beta', reason: null, targetDate: getDateAfter(42) },
          newTasks: [
            {
              title: 'List 15 people to call',
              dueDate: getDateAfter(1),
              contextNote: 'after breakfast',
            },
            { title: 'Book five customer calls', dueDate: getDateAfter(5) },
            { title: 'Choose a price', dueDate: getDateAfter(19) },
            { title: 'Publish the landing page', dueDate: getDateAfter(33) },
          ],
        },
      },
    ],
  },
};

/** Creates a conversation that holds `exchange`, and returns the path that opens it. */
export async function createChat(
  account: SignedInClient,
  exchange: SampleExchange,
): Promise<string> {
  const { prompt, persona = 'companion', toolRequest, requestKind = 'text', reply } = exchange;
  if (reply) await model.script(requestKind, prompt, reply);
  const { conversation } = await account.sendMessage({ text: prompt, persona, toolRequest });
  return `/chat/${conversation.id}`;
}
