import { ApiError, hasRequestBody, type Endpoint } from '@keel/core';
import { isPlainObject } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { formatIssues } from '../config/parseConfig';
import type { Services } from '../services/services';
import { truncateText } from '../truncateText';
import { authenticateUser, type Caller } from './authenticate';

/** Validation messages quote unknown keys, whose number and length the caller controls. */
const MAX_ERROR_MESSAGE_LENGTH = 1_000;

export interface RouteContext {
  services: Services;
  request: Request;
  response: Response;
}

/** `defineRoute` and `definePublicRoute` build JSON routes; streams and redirects use this type. */
export interface Route {
  method: Endpoint['method'];
  path: string;
  handle(context: RouteContext): Promise<void>;
}

type Handler<Context, Input extends z.ZodType, Output extends z.ZodType> = (
  context: Context & { input: z.output<Input> },
) => Promise<z.input<Output>>;

/** Defines a route for a signed-in user. */
export function defineRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: Handler<Caller & { services: Services }, Input, Output>,
): Route {
  return defineJsonRoute(endpoint, async ({ services, request }) => {
    const caller = await authenticateUser(services, request);
    return handler({ ...caller, services, input: parseInput(endpoint, request) });
  });
}

/** Defines a route that requires no User. */
export function definePublicRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: Handler<{ services: Services; request: Request }, Input, Output>,
): Route {
  return defineJsonRoute(endpoint, ({ services, request }) =>
    handler({ services, request, input: parseInput(endpoint, request) }),
  );
}

export function parseInput<Input extends z.ZodType>(
  endpoint: Endpoint<Input>,
  request: Request,
): z.output<Input> {
  const fields: unknown = hasRequestBody(endpoint) ? (request.body ?? {}) : request.query;
  // The runtime passes other content types as a string or Buffer, which would spread byte by byte.
  if (!isPlainObject(fields)) throw new ApiError('invalid_request', 'body: expected a JSON object');
  return parseRequestFields(endpoint.request, { ...fields, ...request.params });
}

/** Parses `fields`, or throws `invalid_request` with the name of each invalid field. */
export function parseRequestFields<Schema extends z.ZodType>(
  schema: Schema,
  fields: unknown,
): z.output<Schema> {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const message = truncateText(formatIssues(result.error), MAX_ERROR_MESSAGE_LENGTH);
  throw new ApiError('invalid_request', message);
}

function defineJsonRoute(
  endpoint: Endpoint,
  getResult: (context: RouteContext) => Promise<unknown>,
): Route {
  return {
    method: endpoint.method,
    path: endpoint.path,
    async handle(context) {
      // Parsing removes the fields of stored records that only the server may read.
      context.response.json(endpoint.response.parse(await getResult(context)));
    },
  };
}
