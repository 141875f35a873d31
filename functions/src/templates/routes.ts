import type { Route } from '../http/route';

export const templateRoutes: Route[] = [];
