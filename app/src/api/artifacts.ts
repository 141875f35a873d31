import { artifactEndpoints, type ArtifactSummary, type Message } from '@keel/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { requestReply } from '../stores/chat/requestReply';
import { useUser } from './account';
import { callApi } from './client';
import { getCachedConversation } from './conversations';

export type ArtifactDetail = z.output<typeof artifactEndpoints.getArtifact.response>;

export function useArtifact(artifactId: string): UseQueryResult<ArtifactDetail> {
  return useQuery({
    queryKey: ['artifact', artifactId],
    queryFn: ({ signal }) => callApi(artifactEndpoints.getArtifact, { artifactId }, { signal }),
    // The content is immutable, but any reply can add a version.
    staleTime: 0,
    gcTime: 10 * 60_000,
  });
}

interface Revision {
  instruction: string;
  onAccepted: () => void;
}

/** Requests a new version as a reply in the artifact's chat. Resolves with that reply, even failed. */
export function useReviseArtifact({
  id: artifactId,
  conversationId,
}: ArtifactSummary): UseMutationResult<Message, Error, Revision> {
  const defaultPersona = useUser().data?.defaultPersona ?? 'companion';
  return useMutation({
    mutationFn: ({ instruction, onAccepted }: Revision) =>
      requestReply(
        {
          conversationId,
          persona: getCachedConversation(conversationId)?.persona ?? defaultPersona,
          action: { type: 'revise_artifact', artifactId, instruction },
        },
        { onAccepted },
      ),
  });
}
