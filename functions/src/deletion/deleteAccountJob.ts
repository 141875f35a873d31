import { addMinutes } from 'date-fns';
import { revokeAppleToken } from '../auth/appleTokens';
import { getServerCollection, getUserReference } from '../database/collections';
import type { Job, JobHandler } from '../jobs/job';
import { getStoragePrefix } from '../services/mediaStore';
import type { Services } from '../services/services';

/** Longer than any function runs, so work that began before the deletion has ended by then. */
const FINAL_PASS_DELAY_MINUTES = 10;

/** Deletes everything of a user, and once more after in-flight requests and jobs have ended. */
export const deleteAccountJob: JobHandler = {
  maxAttempts: Infinity,

  async run(services, { userId, createdAt }) {
    const finalPassAt = addMinutes(createdAt, FINAL_PASS_DELAY_MINUTES);
    const isFinalPass = services.clock.now() >= finalPassAt;

    const steps = [
      deleteIdentity(services, userId),
      deleteOtherJobs(services, userId),
      deleteSubcollections(services, userId),
      services.mediaStore.deleteByPrefix(getStoragePrefix(userId)),
    ];
    // Every step finishes before a failure of one ends the attempt.
    await Promise.allSettled(steps);
    await Promise.all(steps);
    // Last, because its `deletedAt` keeps a remaining Auth user from creating the User again.
    await getUserReference(services.firestore, userId).delete();

    return isFinalPass ? undefined : { runAt: finalPassAt };
  },
};

async function deleteIdentity(services: Services, userId: string): Promise<void> {
  const { users } = await services.auth.getUsers([{ uid: userId }]);
  if (users.length === 0) return;
  await revokeAppleToken(services, userId);
  await services.auth.deleteUser(userId);
}

async function deleteOtherJobs({ firestore }: Services, userId: string): Promise<void> {
  const jobs = getServerCollection<Job>(firestore, 'jobs');
  const { docs } = await jobs.where('userId', '==', userId).get();
  const otherJobs = docs.filter((document) => document.data().type !== 'delete_account');
  await Promise.all(otherJobs.map(({ ref }) => ref.delete()));
}

async function deleteSubcollections({ firestore }: Services, userId: string): Promise<void> {
  for (const collection of await getUserReference(firestore, userId).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
}
