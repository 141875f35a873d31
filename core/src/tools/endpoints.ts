import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageCursorSchema,
  textSchema,
} from '../primitives';
import {
  artifactSchema,
  artifactSummarySchema,
  attachmentSchema,
  fileLinkSchema,
  mediaAssetSchema,
  mediaKindSchema,
} from './records';

export const mediaEndpoints = {
  /** Lists ready, non-private assets, newest first. */
  listMediaAssets: defineEndpoint({
    method: 'GET',
    path: '/media',
    request: z.strictObject({ kind: mediaKindSchema, cursor: pageCursorSchema }),
    response: createPageSchema(mediaAssetSchema),
  }),
  getMediaLink: defineEndpoint({
    method: 'GET',
    path: '/media/:assetId/link',
    request: z.strictObject({ assetId: idSchema }),
    response: fileLinkSchema,
  }),
  deleteMediaAsset: defineEndpoint({
    method: 'DELETE',
    path: '/media/:assetId',
    request: z.strictObject({ assetId: idSchema }),
    response: emptySchema,
  }),
};

export const artifactEndpoints = {
  getArtifact: defineEndpoint({
    method: 'GET',
    path: '/artifacts/:artifactId',
    request: z.strictObject({ artifactId: idSchema }),
    response: z.object({ artifact: artifactSchema, versions: z.array(artifactSummarySchema) }),
  }),
};

export const attachmentEndpoints = {
  /** Stores one file. A file that no message references within a day is deleted. */
  uploadAttachment: defineEndpoint({
    method: 'PUT',
    path: '/attachments/:attachmentId',
    request: z.strictObject({
      attachmentId: idSchema,
      fileName: textSchema.min(1).max(255),
      base64Content: z.string().regex(/^[A-Za-z0-9+/=\r\n]*$/, 'Expected base64'),
    }),
    response: attachmentSchema,
  }),
  getAttachmentLink: defineEndpoint({
    method: 'GET',
    path: '/attachments/:attachmentId/link',
    request: z.strictObject({ attachmentId: idSchema }),
    response: fileLinkSchema,
  }),
};
