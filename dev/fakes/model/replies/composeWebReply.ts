import { kebabCase } from 'es-toolkit';
import type { ReplyContent } from '../behavior';
import { composeDrift } from './composeDrift';
import type { Prompt } from './parsePrompt';
import { extractTopic } from './phrases';

/** The sources are on domains reserved for documentation, since the fake searches nothing. */
export function composeWebReply(prompt: Prompt): ReplyContent {
  const topic = extractTopic(prompt.userText);
  const slug = encodeURIComponent(kebabCase(topic));
  const text = `Here’s what recent sources say about **${topic}**:

- **They agree on the basics.** The overview and the field report reach the same conclusion from different data.
- **The numbers are thin.** Only the survey publishes its method, and its sample is small.

I’d read the survey first, and treat the rest as opinion.

${composeDrift(prompt)}`;
  return {
    text: text.trim(),
    sources: [
      { title: `${topic}: an overview`, url: `https://example.com/guides/${slug}` },
      { title: 'This year’s survey, with its method', url: `https://example.org/survey/${slug}` },
      { title: 'A field report: what worked', url: `https://example.net/reports/${slug}` },
    ],
  };
}
