import { ApiError, artifactSummarySchema, type Artifact, type ArtifactSummary } from '@keel/core';
import { requireConversation } from '../chat/records';
import type { Services } from '../services/services';
import { getArtifactCollection } from './records';

/** Reads an artifact of a readable conversation, or throws `not_found`. */
export async function readArtifact(
  services: Services,
  userId: string,
  artifactId: string,
): Promise<Artifact> {
  const snapshot = await getArtifactCollection(services.firestore, userId).doc(artifactId).get();
  const artifact = snapshot.data();
  if (!artifact) throw new ApiError('not_found', `artifactId: no artifact ${artifactId}`);
  await requireConversation(services, userId, artifact.conversationId);
  return artifact;
}

/** Reads the newest `maxCount` versions of a series, newest first, without their content. */
export async function readArtifactVersions(
  { firestore }: Services,
  userId: string,
  seriesId: string,
  maxCount: number,
): Promise<ArtifactSummary[]> {
  const { docs } = await getArtifactCollection(firestore, userId)
    .where('seriesId', '==', seriesId)
    .orderBy('version', 'desc')
    .select(...artifactSummarySchema.keyof().options)
    .limit(maxCount)
    .get();
  return docs.map((document) => document.data() as ArtifactSummary);
}
