import { ApiError, artifactEndpoints } from '@keel/core';
import { requireConversation } from '../chat/records';
import { defineRoute, type Route } from '../http/route';
import { readArtifact, readArtifactVersions } from './readArtifact';

const MAX_VERSION_COUNT = 100;

export const artifactRoutes: Route[] = [
  defineRoute(
    artifactEndpoints.getArtifact,
    async ({ services, userId, input: { artifactId } }) => {
      const artifact = await readArtifact(services, userId, artifactId);
      if (!artifact) throw new ApiError('not_found', `artifactId: no artifact ${artifactId}`);
      const [versions] = await Promise.all([
        readArtifactVersions(services, userId, artifact.seriesId, MAX_VERSION_COUNT),
        requireConversation(services, userId, artifact.conversationId),
      ]);
      return { artifact, versions };
    },
  ),
];
