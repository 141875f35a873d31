import { accountEndpoints, platformSchema, type AppConfig } from '@keel/core';
import { isEmptyObject } from 'es-toolkit';
import { getClientNetwork } from '../auth/clientNetwork';
import { CREDIT_COSTS } from '../config/creditCosts';
import { PERSONAS } from '../config/personas';
import { getUserReference } from '../database/collections';
import { verifyIdToken } from '../http/authenticate';
import { definePublicRoute, defineRoute, type Route } from '../http/route';
import type { Services } from '../services/services';
import { createUser } from './createUser';

export const accountRoutes: Route[] = [
  definePublicRoute(accountEndpoints.getAppConfig, async ({ services }) => getAppConfig(services)),

  definePublicRoute(accountEndpoints.createUser, async ({ services, request, input }) => {
    // An ID token outlives its account by up to an hour and must not recreate the User.
    const token = await verifyIdToken(services, request, { checkRevoked: true });
    return createUser(services, { ...input, token, clientNetwork: getClientNetwork(request) });
  }),

  defineRoute(accountEndpoints.getUser, async ({ user }) => user),

  defineRoute(accountEndpoints.updateUser, async ({ services, userId, user, input }) => {
    if (!isEmptyObject(input)) await getUserReference(services.firestore, userId).update(input);
    return { ...user, ...input };
  }),
];

function getAppConfig({ environment, modelProvider }: Services): AppConfig {
  const checkoutUrls = {
    ios: environment.CHECKOUT_URL_IOS,
    android: environment.CHECKOUT_URL_ANDROID,
  };
  return {
    personas: PERSONAS,
    creditCosts: CREDIT_COSTS,
    toolAvailability: modelProvider.availability,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL,
    appleClientId: environment.APPLE_CLIENT_ID ?? null,
    googleClientId: environment.GOOGLE_CLIENT_ID ?? null,
    checkoutPlatforms: platformSchema.options.filter((platform) => checkoutUrls[platform]),
  };
}
