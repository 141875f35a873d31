import { artifactEndpoints } from '@keel/core';
import { defineRoute, type Route } from '../http/route';
import { readArtifact, readArtifactVersions } from './readArtifact';

const MAX_VERSION_COUNT = 100;

export const artifactRoutes: Route[] = [
  defineRoute(artifactEndpoints.getArtifact, async ({ services, userId, input }) => {
    const artifact = await readArtifact(services, userId, input.artifactId);
    return {
      artifact,
      versions: await readArtifactVersions(services, userId, artifact.seriesId, MAX_VERSION_COUNT),
    };
  }),
];
