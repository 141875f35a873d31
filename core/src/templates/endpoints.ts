import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptySchema } from '../primitives';
import { templateSchema } from './template';

export const templateEndpoints = {
  /** Lists every template in display order. */
  listTemplates: defineEndpoint({
    method: 'GET',
    path: '/templates',
    request: emptySchema,
    response: z.object({ items: z.array(templateSchema) }),
  }),
};
