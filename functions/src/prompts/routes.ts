import type { Route } from '../http/route';

export const promptRoutes: Route[] = [];
