import { z } from 'zod';
import { personaSchema } from '../chat/persona';
import { creditCostsSchema } from '../tools/pricing';
import { toolAvailabilitySchema } from '../tools/toolRequest';

export const platformSchema = z.enum(['ios', 'android']);

/** The part of the server's configuration that the app may read, also before sign-in. */
export const appConfigSchema = z.object({
  personas: z.array(personaSchema),
  creditCosts: creditCostsSchema,
  toolAvailability: toolAvailabilitySchema,
  termsUrl: z.string(),
  privacyUrl: z.string(),
  /** OAuth client ids; null when the operator has not configured the identity provider. */
  appleClientId: z.string().nullable(),
  googleClientId: z.string().nullable(),
  checkoutPlatforms: z.array(platformSchema),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
