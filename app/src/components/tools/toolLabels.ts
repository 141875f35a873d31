import type {
  ArtifactKind,
  ArtifactSummary,
  AudioOptions,
  MediaKind,
  Tool,
  ToolRequest,
} from '@keel/core';
import type { IconName } from '../Icon';

export type SelectableTool = Exclude<Tool, 'none'>;

interface Labels {
  name: string;
  description: string;
  icon: IconName;
}

export const TOOL_LABELS: Record<SelectableTool, Labels> = {
  web: { name: 'Web search', description: 'Current answers with sources', icon: 'search-outline' },
  image: { name: 'Image', description: 'From a description', icon: 'image-outline' },
  video: { name: 'Video', description: 'A short clip', icon: 'videocam-outline' },
  audio: { name: 'Audio', description: 'Voiceovers and sound', icon: 'volume-medium-outline' },
  artifact: {
    name: 'Artifact',
    description: 'A document, website or code',
    icon: 'document-text-outline',
  },
  thinking: {
    name: 'Intense thinking',
    description: 'Slower, for hard problems',
    icon: 'hardware-chip-outline',
  },
};

export const ARTIFACT_LABELS: Record<ArtifactKind, Labels> = {
  document: {
    name: 'Document',
    description: 'A plan, résumé or guide',
    icon: 'document-text-outline',
  },
  website: { name: 'Website', description: 'A page you can preview', icon: 'globe-outline' },
  code: { name: 'Code', description: 'One file, in any language', icon: 'code-slash-outline' },
};

export function describeArtifact({ kind, version }: ArtifactSummary): string {
  return `${ARTIFACT_LABELS[kind].name} · version ${version}`;
}

export const AUDIO_MODE_LABELS: Record<AudioOptions['mode'], Labels> = {
  script: { name: 'Read my script', description: 'Spoken word for word', icon: 'mic-outline' },
  description: {
    name: 'Write a voiceover',
    description: 'Keel writes it, then reads it',
    icon: 'create-outline',
  },
  sound_effect: {
    name: 'Sound effect',
    description: 'From a description',
    icon: 'musical-notes-outline',
  },
};

const MEDIA_PLACEHOLDERS: Record<Exclude<MediaKind, 'audio'> | AudioOptions['mode'], string> = {
  image: 'Describe the image',
  video: 'Describe the video',
  script: 'Type the words to read aloud',
  description: 'Describe the voiceover',
  sound_effect: 'Describe the sound',
};

/** Returns what to type for a tool that takes a description; undefined for an ordinary message. */
export function getToolPlaceholder(request: ToolRequest): string | undefined {
  if (request.tool === 'audio') return MEDIA_PLACEHOLDERS[request.audio.mode];
  if (request.tool === 'artifact') return `Describe the ${request.kind}`;
  if (request.tool === 'image' || request.tool === 'video') return MEDIA_PLACEHOLDERS[request.tool];
  return undefined;
}
