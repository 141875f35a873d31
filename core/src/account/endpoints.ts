import { z } from 'zod';
import { personaKeySchema } from '../chat/persona';
import { defineEndpoint } from '../endpoint';
import { LIMITS } from '../limits';
import { emptySchema, textSchema, timeZoneSchema } from '../primitives';
import { appConfigSchema } from './appConfig';
import { userSchema } from './user';

export const displayNameSchema = textSchema.max(
  LIMITS.displayNameLength,
  `Keep your name to ${LIMITS.displayNameLength} characters.`,
);

export const accountEndpoints = {
  getAppConfig: defineEndpoint({
    method: 'GET',
    path: '/config',
    request: emptySchema,
    response: appConfigSchema,
  }),
  /** Creates the User with the signup grant, or returns the existing one. */
  createUser: defineEndpoint({
    method: 'POST',
    path: '/user',
    request: z.strictObject({ timeZone: timeZoneSchema }),
    response: z.object({ user: userSchema, isNew: z.boolean() }),
  }),
  getUser: defineEndpoint({
    method: 'GET',
    path: '/user',
    request: emptySchema,
    response: userSchema,
  }),
  updateUser: defineEndpoint({
    method: 'PATCH',
    path: '/user',
    request: z
      .strictObject({
        displayName: displayNameSchema,
        defaultPersona: personaKeySchema,
        memoryPaused: z.boolean(),
        timeZone: timeZoneSchema,
      })
      .partial(),
    response: userSchema,
  }),
};
