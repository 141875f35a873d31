import type { Message } from '@keel/core';
import type { ReactElement } from 'react';
import { ArtifactCard } from './ArtifactCard';
import { MediaCard } from './media/MediaCard';
import { SourceList } from './SourceList';

/** The card under the text of a reply. A failed reply has none: the chat shows its failure. */
export function ToolOutput({ message }: { message: Message }): ReactElement | null {
  const { status, sources, media, artifact } = message;
  if (status === 'failed') return null;
  if (media) return <MediaCard key={media.id} asset={media} />;
  if (artifact) return <ArtifactCard artifact={artifact} />;
  if (sources.length > 0) return <SourceList sources={sources} />;
  return null;
}
