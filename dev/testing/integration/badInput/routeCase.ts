import type { Endpoint } from '@keel/core';
import type { z } from 'zod';
import type { SignedInClient } from '../../../functions/accounts';
import type { TestServer } from '../../testServer';

/** One valid request of a route. The tests derive the invalid ones. Fields are dotted paths. */
export interface RouteCase<Request extends z.ZodType = z.ZodType> {
  endpoint: Endpoint<Request>;
  /** Distinguishes the cases of one route. */
  variantName?: string;
  /** Creates the records that the request needs for `owner`, and returns the request. */
  arrange(owner: SignedInClient, server: TestServer): z.input<Request> | Promise<z.input<Request>>;
  isPublic?: boolean;
  optionalFields?: string[];
  /** Fields that accept any character. */
  textFields?: string[];
  /** The field that the 404 names when another user sends the request; a pattern if several can. */
  ownedField?: string | RegExp;
  /** Credits that the accepted request costs. */
  price?: number;
}

export function defineCase<Request extends z.ZodType>(
  endpoint: Endpoint<Request>,
  options: Partial<Omit<RouteCase<Request>, 'endpoint'>> = {},
): RouteCase {
  return { endpoint, arrange: () => ({}), ...options };
}
