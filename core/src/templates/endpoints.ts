import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptySchema } from '../primitives';
import { templateSchema } from './template';

export const templateEndpoints = {
  /** Lists the templates in display order, without those whose tool is not configured. */
  listTemplates: defineEndpoint({
    method: 'GET',
    path: '/templates',
    request: emptySchema,
    response: z.object({ items: z.array(templateSchema) }),
  }),
};
