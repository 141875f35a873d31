interface PersonaVoice {
  /** Opens the pushback on a drifting goal. */
  driftOpener: string;
  /** The reply to a message that fits no other rule. */
  composeAdvice(topic: string): string;
}

const COMPANION_VOICE: PersonaVoice = {
  driftOpener: 'One more thing, because you asked me to keep you on course.',
  composeAdvice: (
    topic,
  ) => `**${topic}** is worth a closer look. Before you commit, I’d test two things:

1. **What does done look like?** If you can’t picture it, you can’t tell whether today moved you closer.
2. **What are you assuming?** Pick the assumption that would hurt most if it were wrong, and check that one first.

What’s the smallest version you could finish in 20 minutes today?`,
};

const VOICES: Record<string, PersonaVoice> = {
  'Brutally Honest': {
    driftOpener: 'Now the part you’re avoiding.',
    composeAdvice: (topic) => `**${topic}**: so far that’s an intention, not a plan.

- There’s **no date**, so it can’t be late.
- There’s **no number**, so it can’t fail.
- Nobody else knows about it, so dropping it costs you nothing.

Fix one of those now. Which one?`,
  },
  Coding: {
    driftOpener: 'Unrelated, but this one is blocking your roadmap.',
    composeAdvice:
      () => `Start with the smallest piece that you can test. If the failure is intermittent, make the retry explicit:

\`\`\`ts
export async function retry<T>(run: () => Promise<T>, attempts = 3): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await run();
    } catch (error) {
      if (attempt === attempts) throw error;
      await new Promise((resolve) => setTimeout(resolve, 2 ** attempt * 100));
    }
  }
}
\`\`\`

One gap to close first: this is only safe if \`run\` is **idempotent**. Is it?`,
  },
  Writer: {
    driftOpener: 'There’s a thread you’ve left hanging.',
    composeAdvice: (
      topic,
    ) => `For **${topic}**, open on the moment something changes, and cut the run-up:

> I had the whole plan in a notebook. What I didn’t have was a single person who had asked for it.

That gives the reader a scene and a tension in two sentences. Who is the one reader you’re writing this for?`,
  },
  Learning: {
    driftOpener: 'A quick check on your study plan.',
    composeAdvice: (topic) => `Let’s take **${topic}** in three passes:

1. **Explain it** in two sentences, without your notes.
2. **Find the gap.** Wherever you hesitated is what you study next.
3. **Come back to it** tomorrow, then in three days. Recall beats rereading.

Try the first pass now, and I’ll tell you what’s missing.`,
  },
  'Executive Assistant': {
    driftOpener: 'One item needs a decision from you.',
    composeAdvice: (topic) => `### ${topic}

| When | What | Time |
| --- | --- | --- |
| Today | Decide the outcome and the owner | 15 min |
| Tomorrow | Send a first draft for comment | 45 min |
| Friday | Review, then close or drop it | 20 min |

This only fits if something else gives way. What should I treat as lower priority?`,
  },
  'Legal Advisor': {
    driftOpener: 'For the record, one matter is outstanding.',
    composeAdvice: (topic) => `On **${topic}**, three things usually decide the outcome:

1. **What is in writing.** Collect the agreement and every message that changed it.
2. **Which law applies.** The rules differ by country, and often by state.
3. **Deadlines.** A missed notice period can end an otherwise good claim.

Where are you based, and what has been signed so far?`,
  },
};

export function getPersonaVoice(personaName: string): PersonaVoice {
  return VOICES[personaName] ?? COMPANION_VOICE;
}
