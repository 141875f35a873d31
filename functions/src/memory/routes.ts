import type { Route } from '../http/route';

export const memoryRoutes: Route[] = [];
