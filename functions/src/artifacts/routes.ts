import type { Route } from '../http/route';

export const artifactRoutes: Route[] = [];
