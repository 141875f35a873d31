import type { LedgerEntry, Tool } from '@keel/core';

const TOOL_NAMES: Record<Tool, string> = {
  none: 'Message',
  web: 'Web search',
  thinking: 'Intense thinking',
  artifact: 'Artifact',
  audio: 'Audio',
  image: 'Image',
  video: 'Video',
};

export function describeLedgerEntry({ reason, delta, tool }: LedgerEntry): string {
  const toolName = TOOL_NAMES[tool ?? 'none'];
  switch (reason) {
    case 'signup':
      return 'Welcome credits';
    case 'subscription':
      return delta > 0 ? 'Pro credits' : 'Unused Pro credits expired';
    case 'usage':
      return toolName;
    case 'refund':
      return `Refund for ${toolName.toLowerCase()}`;
  }
}
