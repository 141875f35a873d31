import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { createApp } from './src/createApp';
import { createHostedBilling, openInBrowser } from './src/services/hostedBilling';
import { phoneIdentityProviders } from './src/services/phoneIdentityProviders';
import { createPhoneServices } from './src/services/phoneServices';

// Expo inlines these at build time, and only when each is read by its full name.
const environment = z
  .object({
    EXPO_PUBLIC_API_URL: z.url(),
    EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  })
  .parse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });

registerRootComponent(
  createApp({
    ...createPhoneServices({
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    }),
    apiUrl: environment.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
    identityProviders: phoneIdentityProviders,
    billing: createHostedBilling(openInBrowser),
  }),
);
