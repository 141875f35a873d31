import type { PersonaKey } from '@keel/core';

export interface SampleConversation {
  title: string;
  persona: PersonaKey;
  ageHours: number;
  prompt: string;
  reply: string;
}

/** Oldest first. */
export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    title: 'Spanish past tenses',
    persona: 'learning',
    ageHours: 122,
    prompt: 'When do I use the preterite and when the imperfect?',
    reply: `The **preterite** tells what happened. The **imperfect** paints what was going on.

| Tense | Use it for | Example |
| --- | --- | --- |
| Preterite | A finished event | *Ayer corrí 4 km* |
| Imperfect | A habit or a scene | *De niño corría mucho* |

Your turn: how would you say "I was reading when you called"?`,
  },
  {
    title: 'Webhook retries',
    persona: 'coding',
    ageHours: 75,
    prompt: 'My payment webhook sometimes creates two bookings. I was going to add a delay.',
    reply: `A delay only hides it. The sender retries, so store the event id first and let the database refuse the repeat.

\`\`\`ts
const inserted = await db.events.insertIfAbsent(event.id);
if (inserted) await createBooking(event);
\`\`\`

Put both writes in one transaction, or a crash between them loses a booking.`,
  },
  {
    title: 'Plan for the beta launch',
    persona: 'executive_assistant',
    ageHours: 50,
    prompt: 'I am building a booking tool for music teachers. What comes first?',
    reply: `Calls come first: they decide the price and the page.

1. **Book five calls** from your list of 15.
2. **Choose a price** from what they pay today.
3. **Publish the page** in their words, not yours.`,
  },
  {
    title: 'Is the pricing too low?',
    persona: 'brutally_honest',
    ageHours: 2,
    prompt: 'Should I charge $9 or $19? I also want to redo the logo before launch.',
    reply: `**You have no evidence for either.** Nobody has turned you down over a price or a logo, because you haven’t asked anybody.

The logo is the comfortable job. The calls are the real one, and you have moved them three times.`,
  },
];
