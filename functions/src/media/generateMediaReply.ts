import { mediaAssetSchema, mediaKindSchema } from '@keel/core';
import { addMinutes } from 'date-fns';
import type { ReplyGenerator } from '../chat/replyGenerator';
import { enqueueJob } from '../jobs/job';
import { getMediaAssetCollection, type StoredMediaAsset } from './records';

const MEDIA_DEADLINE_MINUTES = 10;

/** Queues the job that generates an image, video or audio file and then settles the reply. */
export const generateMediaReply: ReplyGenerator = async (context) => {
  const { services, userId, conversation, message, prompt, toolRequest } = context;
  const now = services.clock.now();
  const asset: StoredMediaAsset = {
    id: message.id,
    conversationId: conversation.id,
    messageId: message.id,
    kind: mediaKindSchema.parse(toolRequest.tool),
    prompt,
    status: 'queued',
    mimeType: null,
    durationSec: null,
    private: conversation.private,
    createdAt: now.toISOString(),
    deletedAt: null,
    storageKey: null,
    audio: toolRequest.tool === 'audio' ? toolRequest.audio : null,
    deadlineAt: addMinutes(now, MEDIA_DEADLINE_MINUTES).toISOString(),
    providerVideoId: null,
  };
  return {
    status: 'pending',
    content: { media: mediaAssetSchema.parse(asset) },
    writeRecords(batch) {
      batch.set(getMediaAssetCollection(services.firestore, userId).doc(asset.id), asset);
      enqueueJob(services, batch, { type: 'generate_media', userId, recordId: asset.id });
    },
  };
};
