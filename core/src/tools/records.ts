import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { artifactKindSchema } from './toolRequest';

export const sourceSchema = z.object({ id: idSchema, title: z.string(), url: z.string() });
export type Source = z.infer<typeof sourceSchema>;

export const mediaKindSchema = z.enum(['image', 'video', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaAssetSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  messageId: idSchema,
  kind: mediaKindSchema,
  prompt: z.string(),
  status: z.enum(['queued', 'running', 'ready', 'failed']),
  mimeType: z.string().nullable(),
  durationSec: z.int().nullable(),
  private: z.boolean(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type MediaAsset = z.infer<typeof mediaAssetSchema>;

/** One version of an artifact, without its content. All versions share a `seriesId`. */
export const artifactSummarySchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  conversationId: idSchema,
  messageId: idSchema,
  kind: artifactKindSchema,
  language: z.string().nullable(),
  title: z.string(),
  version: z.int(),
  private: z.boolean(),
  createdAt: instantSchema,
});
export type ArtifactSummary = z.infer<typeof artifactSummarySchema>;

export const artifactSchema = artifactSummarySchema.extend({ content: z.string() });
export type Artifact = z.infer<typeof artifactSchema>;

export const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['image', 'pdf', 'text']),
  fileName: z.string(),
  mimeType: z.string(),
  byteCount: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** Short-lived address of a stored file. */
export const fileLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type FileLink = z.infer<typeof fileLinkSchema>;
