import { artifactSummarySchema, type Artifact, type ArtifactSummary } from '@keel/core';
import type { Services } from '../services/services';
import { getArtifactCollection } from './records';

export async function readArtifact(
  { firestore }: Services,
  userId: string,
  artifactId: string,
): Promise<Artifact | undefined> {
  return (await getArtifactCollection(firestore, userId).doc(artifactId).get()).data();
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
