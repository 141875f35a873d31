import type { MaintenanceTask } from '../jobs/job';

// SCAFFOLD
export const authMaintenanceTasks: MaintenanceTask[] = [];
