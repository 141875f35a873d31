import { processDocuments } from '../database/processDocuments';
import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { refreshPlan } from './subscriptions';

function endLapsedPlans(services: Services): Promise<void> {
  const lapsedUsers = services.firestore
    .collection('users')
    .where('planRenewsAt', '<=', services.clock.now().toISOString());
  return processDocuments(services, lapsedUsers, ({ id }) => refreshPlan(services, id));
}

export const billingMaintenanceTasks: MaintenanceTask[] = [endLapsedPlans];
