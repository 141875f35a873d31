import { ApiError, deletionEndpoints, hasRenewingSubscription } from '@keel/core';
import { getUserReference } from '../database/collections';
import { defineRoute, type Route } from '../http/route';
import { enqueueJob } from '../jobs/job';

export const deletionRoutes: Route[] = [
  defineRoute(deletionEndpoints.deleteAccount, async ({ services, userId, user }) => {
    if (hasRenewingSubscription(user)) {
      throw new ApiError('subscription_active', `User ${userId} has a renewing subscription`);
    }
    const { firestore, clock } = services;
    const batch = firestore.batch();
    // From this write on, every route rejects the tokens of every device.
    batch.update(getUserReference(firestore, userId), { deletedAt: clock.now().toISOString() });
    enqueueJob(services, batch, { type: 'delete_account', userId, recordId: userId });
    await batch.commit();
    return {};
  }),
];
