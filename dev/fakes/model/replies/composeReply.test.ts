import { describe, expect, it } from 'vitest';
import { composeReply } from './composeReply';
import { extractMemory } from './extractMemory';
import { parsePrompt, type UserData } from './parsePrompt';
import { extractTopic } from './phrases';

function composeReplyTo(text: string, userData: Partial<UserData> = {}) {
  const userDataJson = JSON.stringify({ today: '2027-03-10', ...userData });
  const messages = [
    { role: 'system', content: `<user_data>${userDataJson}</user_data>` },
    { role: 'user', content: text },
  ];
  return composeReply(parsePrompt({ model: 'fake', messages, tools: [{ type: 'function' }] }));
}

describe('composeReply', () => {
  it('proposes a goal with tasks for a paragraph of intentions', () => {
    const reply = composeReplyTo(
      'ok so I want to launch my podcast but I need to buy a mic, record a pilot and I should email three guests',
    );

    expect(reply.functionCalls?.[0]?.arguments).toMatchObject({
      newGoal: { title: 'Launch my podcast' },
      newTasks: [
        { title: 'Buy a mic', dueDate: '2027-03-10' },
        { title: 'Record a pilot' },
        { title: 'Email three guests' },
      ],
    });
  });

  it.each(['I sent the deck', 'sent the deck!!'])(
    'proposes to complete the task for "%s"',
    (text) => {
      const tasks = [{ id: 'task-1', title: 'Send the deck', dueDate: null, postponeCount: 0 }];

      const reply = composeReplyTo(text, { tasks });

      expect(reply.functionCalls?.[0]?.arguments).toEqual({ completedTaskIds: ['task-1'] });
    },
  );

  it('proposes nothing for a question', () => {
    expect(composeReplyTo('Should I raise my prices?').functionCalls).toBeUndefined();
  });

  it('names a drifting goal', () => {
    const title = 'Run a 10K';
    const reply = composeReplyTo('Should I raise my prices?', {
      goals: [
        { id: 'goal-1', title, reason: null, taskCount: 0, openTaskCount: 0, nextTask: null },
      ],
      driftToRaise: [
        { goalId: 'goal-1', title, reason: 'no_recent_progress', daysSinceProgress: 8 },
      ],
    });

    expect(reply.text).toContain('**Run a 10K** hasn’t moved in 8 days.');
  });
});

describe('extractTopic', () => {
  it.each([
    ['Can you write a website for my bakery in Lisbon?', 'My bakery in Lisbon'],
    ['Hello', 'Hello'],
    ['', 'Your idea'],
  ])('turns "%s" into "%s"', (text, topic) => {
    expect(extractTopic(text)).toBe(topic);
  });
});

describe('extractMemory', () => {
  it.each([
    ['I live in Oslo', 'repeats'],
    ['I moved to Lima', 'replaces'],
    ['I prefer mornings', 'new'],
  ])('relates "%s" to a known residence as %s', (message, relation) => {
    const knownItems = [{ index: 0, kind: 'fact' as const, text: 'Lives in Oslo.' }];

    expect(extractMemory({ message, knownItems, sentAt: '' }).items).toMatchObject([{ relation }]);
  });
});
