import type { z } from 'zod';

/** Contract of one API route, shared by the server, the app and the tests. */
export interface Endpoint<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express path. Each `:name` segment is a field of `request`. */
  path: string;
  /** Strict schema of the path parameters together with the query (GET, DELETE) or JSON body. */
  request: Request;
  response: Response;
}

export function defineEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
): Endpoint<Request, Response> {
  return endpoint;
}

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  params?: Record<string, unknown>;
  data?: Record<string, unknown>;
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

/** Splits `input` into the path parameters and the query or body of `endpoint`. */
export function buildHttpRequest(endpoint: Endpoint, input: unknown): HttpRequest {
  const fields = { ...(input as Record<string, unknown>) };
  const url = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  const { method } = endpoint;
  return hasRequestBody(endpoint) ? { method, url, data: fields } : { method, url, params: fields };
}
