import { ApiError, authEndpoints } from '@keel/core';
import { definePublicRoute, type Route } from '../http/route';
import { getOrCreateAuthUser } from './authUsers';
import { getClientNetwork } from './clientNetwork';
import { appleCallbackRoute, googleCallbackRoute } from './oauthCallback';
import { enforceRateLimit } from './rateLimits';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export const authRoutes: Route[] = [
  definePublicRoute(authEndpoints.requestSignInCode, async ({ services, request, input }) => {
    await sendSignInCode(services, input.email, getClientNetwork(request));
    return {};
  }),

  definePublicRoute(authEndpoints.verifySignInCode, async ({ services, request, input }) => {
    const subject = getClientNetwork(request);
    await enforceRateLimit(services, { limitName: 'codeAttemptsPerIp', subject });
    await consumeSignInCode(services, input.email, input.code);
    const { uid } = await getOrCreateAuthUser(services, input.email);
    return { customToken: await services.auth.createCustomToken(uid) };
  }),

  definePublicRoute(authEndpoints.exchangeGoogleCode, async ({ services, request, input }) => {
    const subject = getClientNetwork(request);
    await enforceRateLimit(services, { limitName: 'oauthExchangesPerIp', subject });
    const idToken = await services.oauthClient.exchangeGoogleCode(input.code, input.codeVerifier);
    if (!idToken) throw new ApiError('unauthenticated', 'Google rejected code or codeVerifier');
    return { idToken };
  }),

  googleCallbackRoute,
  appleCallbackRoute,
];
