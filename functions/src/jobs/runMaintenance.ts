import { attachmentMaintenanceTasks } from '../attachments/maintenance';
import { authMaintenanceTasks } from '../auth/maintenance';
import { billingMaintenanceTasks } from '../billing/maintenance';
import { chatMaintenanceTasks } from '../chat/maintenance';
import { exportMaintenanceTasks } from '../exports/maintenance';
import { mediaMaintenanceTasks } from '../media/maintenance';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { runDueJobs } from './runJob';

// runDueJobs is last, so that it also runs the jobs that the other tasks enqueue.
const MAINTENANCE_TASKS = [
  ...attachmentMaintenanceTasks,
  ...authMaintenanceTasks,
  ...billingMaintenanceTasks,
  ...chatMaintenanceTasks,
  ...exportMaintenanceTasks,
  ...mediaMaintenanceTasks,
  runDueJobs,
];

/** Runs every maintenance task. A failing task is logged and does not stop the others. */
export async function runMaintenance(services: Services): Promise<void> {
  for (const runTask of MAINTENANCE_TASKS) {
    try {
      await runTask(services);
    } catch (error) {
      const fields = { taskName: runTask.name, ...describeError(error) };
      services.logger.error('Maintenance task failed', fields);
    }
  }
}
