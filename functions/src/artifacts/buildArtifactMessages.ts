import type { ArtifactKind } from '@keel/core';
import type { ModelMessage } from '../services/model/modelProvider';

const CONTENT_RULES: Record<ArtifactKind, string> = {
  document:
    'a finished Markdown document that starts with a level-1 heading. Use headings, lists and tables where they help, and no images or HTML.',
  website:
    'one complete HTML page, from <!DOCTYPE html> to </html>, with all CSS in one <style> element. It is shown on a phone with scripts and the network off: use no script, form, remote image, font or stylesheet. Draw with CSS and inline SVG, use system fonts, link only to #sections, and design it with care for a 360 px wide screen first.',
  code: 'the complete source of one file that runs as it is. Explanations go in its comments.',
};

/** Adds the output format to the system message. */
export function buildArtifactMessages(
  modelMessages: ModelMessage[],
  kind: ArtifactKind,
): ModelMessage[] {
  return modelMessages.map((message) =>
    message.role === 'system'
      ? { role: 'system', content: `${message.content}\n\n${buildInstructions(kind)}` }
      : message,
  );
}

function buildInstructions(kind: ArtifactKind): string {
  return `Artifact kind: ${kind}
The user asked for an artifact, which the app shows as a file. Do not ask questions: make sensible assumptions and deliver it whole. Answer in exactly this format, with the labels in English and nothing before or after:

Title: a title of at most 60 characters
Language: the programming language in lower case, or "none"
Note: one to three sentences for the chat, on one line
---
the content, not wrapped in a code fence

The content is ${CONTENT_RULES[kind]}`;
}
