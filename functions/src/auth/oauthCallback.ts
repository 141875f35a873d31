import { ApiError, OAUTH_CALLBACK_PATH, OAUTH_RETURN_URL } from '@keel/core';
import type { Response } from 'express';
import { z } from 'zod';
import { formatIssues } from '../config/parseConfig';
import type { Route } from '../http/route';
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
    redirectToApp(response, parseCallback(googleCallbackSchema, request.query));
  },
};

export const appleCallbackRoute: Route = {
  method: 'POST',
  path: OAUTH_CALLBACK_PATH,
  async handle({ services, request, response }) {
    const { code, ...parameters } = parseCallback(appleCallbackSchema, request.body);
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

function parseCallback<Fields>(schema: z.ZodType<Fields>, fields: unknown): Fields {
  const result = schema.safeParse(fields ?? {});
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}

function redirectToApp(response: Response, parameters: Record<string, string>): void {
  response.redirect(303, `${OAUTH_RETURN_URL}?${new URLSearchParams(parameters)}`);
}
