import { getRequiredCapability, templateEndpoints } from '@keel/core';
import { TEMPLATES } from '../config/templates';
import { defineRoute, type Route } from '../http/route';

export const templateRoutes: Route[] = [
  defineRoute(templateEndpoints.listTemplates, ({ services }) => {
    const { availability } = services.modelProvider;
    const items = TEMPLATES.filter(
      ({ toolRequest }) => !toolRequest || availability[getRequiredCapability(toolRequest)],
    );
    return Promise.resolve({ items });
  }),
];
