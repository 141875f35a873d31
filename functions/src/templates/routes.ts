import { templateEndpoints } from '@keel/core';
import { TEMPLATES } from '../config/templates';
import { defineRoute, type Route } from '../http/route';

export const templateRoutes: Route[] = [
  defineRoute(templateEndpoints.listTemplates, () => Promise.resolve({ items: TEMPLATES })),
];
