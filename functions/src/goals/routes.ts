import type { Route } from '../http/route';

export const goalRoutes: Route[] = [];
