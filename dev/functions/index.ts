import { createFunctions } from '@keel/functions/createFunctions';
import { createStackServices, type StackSettings } from './stackServices';

// The emulator never fires `runMaintenance`; `startBackend` runs it on a timer.
export const { api, runJob } = createFunctions(() =>
  createStackServices(JSON.parse(process.env.KEEL_STACK ?? '') as StackSettings),
);
