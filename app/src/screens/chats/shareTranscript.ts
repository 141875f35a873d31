import type { Message } from '@keel/core';
import { fetchAllMessages } from '../../api/messages';
import { getServices } from '../../services/services';
import type { ConversationSummary } from './conversationRows';

function formatMessage({ role, text, attachments, media, artifact, sources }: Message): string {
  return [
    role === 'user' ? 'You:' : 'Keel:',
    ...attachments.map(({ fileName }) => `[${fileName}]`),
    text,
    media && `[${media.kind}]`,
    artifact && `[${artifact.title}]`,
    ...sources.map(({ title, url }) => `${title}: ${url}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Shares a file, because a long chat exceeds what Android can pass to another app as text. */
export async function shareTranscript({ id, title }: ConversationSummary): Promise<void> {
  const messages = await fetchAllMessages(id);
  const sections = messages.filter(({ status }) => status === 'done').map(formatMessage);
  await getServices().sharing.shareFile({
    fileName: 'Keel chat.txt',
    mimeType: 'text/plain',
    source: { text: [title, ...sections].join('\n\n') },
  });
}
