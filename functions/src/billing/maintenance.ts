import type { MaintenanceTask } from '../jobs/job';
import type { Services } from '../services/services';
import { refreshPlan } from './subscriptions';

const MAX_USERS_PER_RUN = 200;

async function endLapsedPlans(services: Services): Promise<void> {
  const { docs } = await services.firestore
    .collection('users')
    .where('planRenewsAt', '<=', services.clock.now().toISOString())
    .limit(MAX_USERS_PER_RUN)
    .get();
  await Promise.all(docs.map(({ id }) => refreshPlan(services, id)));
}

export const billingMaintenanceTasks: MaintenanceTask[] = [endLapsedPlans];
