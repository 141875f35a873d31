import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ServerErrorCode } from '@keel/core';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import type { Route } from './route';
import { routes } from './routes';

/** Expects a parsed `request.body` and `request.rawBody`, which the Cloud Functions runtime sets. */
export function createApi(services: Services): Express {
  const api = express();
  api.disable('x-powered-by');
  api.disable('etag');
  // Google's front end appends the client address to X-Forwarded-For; earlier entries are untrusted.
  api.set('trust proxy', 1);
  api.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    api[method](route.path, (request, response) => route.handle({ services, request, response }));
  }
  api.use((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  api.use(createErrorHandler(services));
  return api;
}

function createErrorHandler({ logger }: Services): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message } = classifyError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      const path = (request.route as { path?: string } | undefined)?.path;
      logger.error('Request failed', { method: request.method, path, ...describeError(error) });
    }
    if (response.headersSent) response.end();
    else response.status(status).json({ error: { code, message } });
  };
}

function classifyError(error: unknown): { code: ServerErrorCode; message: string } {
  if (error instanceof ApiError && error.code !== 'network_unreachable') {
    return { code: error.code, message: error.message };
  }
  if (error instanceof URIError) {
    return { code: 'invalid_request', message: 'path: invalid percent-encoding' };
  }
  return { code: 'internal', message: 'Internal error' };
}
