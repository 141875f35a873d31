import { z } from 'zod';

export const toolSchema = z.enum([
  'none',
  'web',
  'image',
  'video',
  'audio',
  'artifact',
  'thinking',
]);
export type Tool = z.infer<typeof toolSchema>;

export const artifactKindSchema = z.enum(['document', 'website', 'code']);
export type ArtifactKind = z.infer<typeof artifactKindSchema>;

export const MAX_AUDIO_DURATION_SEC = 120;

const durationSecSchema = z.int().min(1).max(MAX_AUDIO_DURATION_SEC);

const audioOptionsSchema = z.discriminatedUnion('mode', [
  /** The message text is spoken as written. */
  z.strictObject({ mode: z.literal('script') }),
  /** The model writes a script of at most `durationSec` from the message text. */
  z.strictObject({ mode: z.literal('description'), durationSec: durationSecSchema }),
  z.strictObject({ mode: z.literal('sound_effect'), durationSec: durationSecSchema }),
]);
export type AudioOptions = z.infer<typeof audioOptionsSchema>;

/** The tool of one message, with its options. */
export const toolRequestSchema = z.discriminatedUnion('tool', [
  z.strictObject({ tool: z.enum(['none', 'web', 'thinking', 'image', 'video']) }),
  z.strictObject({ tool: z.literal('audio'), audio: audioOptionsSchema }),
  z.strictObject({ tool: z.literal('artifact'), kind: artifactKindSchema }),
]);
export type ToolRequest = z.infer<typeof toolRequestSchema>;

export const modelCapabilitySchema = z.enum([
  'text',
  'web',
  'thinking',
  'image',
  'video',
  'speech',
  'sound_effect',
]);
export type ModelCapability = z.infer<typeof modelCapabilitySchema>;

/** Whether the operator has configured a model for each capability. */
export const toolAvailabilitySchema = z.record(modelCapabilitySchema, z.boolean());
export type ToolAvailability = z.infer<typeof toolAvailabilitySchema>;

export function getRequiredCapability(toolRequest: ToolRequest): ModelCapability {
  switch (toolRequest.tool) {
    case 'none':
    case 'artifact':
      return 'text';
    case 'audio':
      return toolRequest.audio.mode === 'sound_effect' ? 'sound_effect' : 'speech';
    default:
      return toolRequest.tool;
  }
}
