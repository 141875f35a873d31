import { artifactSummarySchema, LIMITS, type Artifact, type ArtifactKind } from '@keel/core';
import type { ReplyContext, ReplyGenerator } from '../chat/replyGenerator';
import { MODEL_BUDGET } from '../config/modelBudget';
import { truncateText } from '../truncateText';
import { buildArtifactMessages } from './buildArtifactMessages';
import { parseArtifactOutput, type ArtifactOutput } from './parseArtifactOutput';
import { readArtifactVersions } from './readArtifact';
import { getArtifactCollection } from './records';

const MAX_TITLE_LENGTH = 80;
const MAX_LANGUAGE_LENGTH = 30;

/** Generates an artifact, or a new version of one. Its content is not streamed to the chat. */
export const generateArtifactReply: ReplyGenerator = async (context) => {
  const { services, userId, toolRequest, modelMessages, signal } = context;
  if (toolRequest.tool !== 'artifact') throw new Error(`Unexpected tool ${toolRequest.tool}`);
  const { kind } = toolRequest;

  const { finishReason, text } = await services.modelProvider.streamText({
    capability: 'text',
    messages: buildArtifactMessages(modelMessages, kind),
    maxOutputTokens: MODEL_BUDGET.artifactOutputTokenCount,
    signal,
  });
  if (finishReason === 'refused') {
    return { status: 'failed', failure: 'refused', content: { text } };
  }
  if (finishReason === 'aborted') return { status: 'failed', failure: 'stopped', content: {} };

  const output = parseArtifactOutput(kind, text);
  const byteCount = Buffer.byteLength(output.content);
  if (finishReason === 'length' || byteCount === 0 || byteCount > LIMITS.artifactBytes) {
    return { status: 'failed', failure: 'artifact_incomplete', content: {} };
  }

  const artifact = await buildArtifact(context, kind, output);
  return {
    status: 'done',
    content: { text: output.note, artifact: artifactSummarySchema.parse(artifact) },
    writeRecords(batch) {
      batch.set(getArtifactCollection(services.firestore, userId).doc(artifact.id), artifact);
    },
  };
};

async function buildArtifact(
  { services, userId, conversation, message, prompt, revisedArtifact }: ReplyContext,
  kind: ArtifactKind,
  output: ArtifactOutput,
): Promise<Artifact> {
  // A conversation runs one reply at a time, so no other version can take the next number.
  const [latestVersion] = revisedArtifact
    ? await readArtifactVersions(services, userId, revisedArtifact.seriesId, 1)
    : [];
  const title = output.title || revisedArtifact?.title || prompt.split('\n')[0] || 'Untitled';
  const language = output.language || revisedArtifact?.language;
  return {
    id: message.id,
    seriesId: revisedArtifact?.seriesId ?? message.id,
    conversationId: conversation.id,
    messageId: message.id,
    kind,
    language: kind === 'code' && language ? truncateText(language, MAX_LANGUAGE_LENGTH) : null,
    title: truncateText(title, MAX_TITLE_LENGTH),
    version: (latestVersion?.version ?? 0) + 1,
    private: conversation.private,
    createdAt: services.clock.now().toISOString(),
    content: output.content,
  };
}
