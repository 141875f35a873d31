import { HTTP_STATUS_BY_ERROR_CODE, type ApiError, type Endpoint } from '@keel/core';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import type { z } from 'zod';

interface Stub {
  endpoint: Endpoint;
  handler: jest.Mock;
}

let stubs: Stub[] = [];

/**
 * Answers `endpoint` with `handler`, which gets the validated request and may throw an `ApiError`.
 * An endpoint without a stub is unreachable.
 */
export function stubEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  handler: (input: z.output<Request>) => z.input<Response> | Promise<z.input<Response>>,
) {
  const mockHandler = jest.fn(handler);
  stubs.unshift({ endpoint, handler: mockHandler });
  return mockHandler;
}

export function resetEndpoints(): void {
  stubs = [];
  axios.defaults.adapter = handleRequest;
}

async function handleRequest(config: InternalAxiosRequestConfig) {
  const respond = (status: number, data: unknown) => ({
    status,
    data,
    config,
    statusText: '',
    headers: {},
  });
  for (const { endpoint, handler } of stubs) {
    const pathPattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pathPattern.exec(config.url ?? '');
    if (!match || config.method?.toUpperCase() !== endpoint.method) continue;
    const fields = config.data ? JSON.parse(config.data) : config.params;
    const input = endpoint.request.parse({ ...fields, ...match.groups });
    try {
      return respond(200, await handler(input));
    } catch (error) {
      const { code, message } = error as ApiError;
      if (code === 'network_unreachable') throw error;
      return respond(HTTP_STATUS_BY_ERROR_CODE[code], { error: { code, message } });
    }
  }
  throw new Error(`No stub for ${config.method} ${config.url}`);
}
