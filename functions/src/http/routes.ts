import { accountRoutes } from '../account/routes';
import { artifactRoutes } from '../artifacts/routes';
import { attachmentRoutes } from '../attachments/routes';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import { chatRoutes } from '../chat/routes';
import { deletionRoutes } from '../deletion/routes';
import { exportRoutes } from '../exports/routes';
import { goalRoutes } from '../goals/routes';
import { mediaRoutes } from '../media/routes';
import { memoryRoutes } from '../memory/routes';
import { promptRoutes } from '../prompts/routes';
import { templateRoutes } from '../templates/routes';
import type { Route } from './route';

export const routes: Route[] = [
  ...accountRoutes,
  ...artifactRoutes,
  ...attachmentRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...chatRoutes,
  ...deletionRoutes,
  ...exportRoutes,
  ...goalRoutes,
  ...mediaRoutes,
  ...memoryRoutes,
  ...promptRoutes,
  ...templateRoutes,
];
