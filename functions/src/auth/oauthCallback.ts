import { OAUTH_CALLBACK_PATH, OAUTH_RETURN_URL } from '@keel/core';
import type { Response } from 'express';
import { z } from 'zod';
import { parseRequestFields, type Route } from '../http/route';
import { describeError } from '../services/describeError';
import { storeAppleToken } from './appleTokens';
import { getClientNetwork } from './clientNetwork';
import { enforceRateLimit } from './rateLimits';

const parameterSchema = z.string().max(4_096);

// Any app can register the scheme of OAUTH_RETURN_URL, so only values that are useless without a
// secret of the requesting app pass: Google's code needs the PKCE verifier, Apple's token the nonce.
const googleCallbackSchema = z.object({
  state: parameterSchema,
  error: parameterSchema.optional(),
  code: parameterSchema.optional(),
});
const appleCallbackSchema = googleCallbackSchema.extend({ id_token: parameterSchema.optional() });

export const googleCallbackRoute: Route = {
  method: 'GET',
  path: OAUTH_CALLBACK_PATH,
  async handle({ request, response }) {
    redirectToApp(response, parseRequestFields(googleCallbackSchema, request.query));
  },
};

export const appleCallbackRoute: Route = {
  method: 'POST',
  path: OAUTH_CALLBACK_PATH,
  async handle({ services, request, response }) {
    const { code, ...parameters } = parseRequestFields(appleCallbackSchema, request.body);
    try {
      if (code) {
        const subject = getClientNetwork(request);
        await enforceRateLimit(services, { limitName: 'oauthExchangesPerIp', subject });
        await storeAppleToken(services, code);
      }
      redirectToApp(response, parameters);
    } catch (error) {
      // Without the stored token, deleting the account could not revoke it, so the sign-in fails.
      services.logger.error('Storing an Apple token failed', describeError(error));
      redirectToApp(response, { state: parameters.state, error: 'server_error' });
    }
  },
};

function redirectToApp(response: Response, parameters: Record<string, string>): void {
  response.redirect(303, `${OAUTH_RETURN_URL}?${new URLSearchParams(parameters)}`);
}
