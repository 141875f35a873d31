import {
  ApiError,
  buildHttpRequest,
  errorResponseSchema,
  hasErrorCode,
  type Endpoint,
} from '@keel/core';
import axios, { type AxiosProgressEvent } from 'axios';
import { compact } from 'es-toolkit/array/compact';
import type { z } from 'zod';
import { getServices } from '../services/services';
import { getAccountSignal, runAbortable } from './cancellation';

const DEFAULT_TIMEOUT_MS = 20_000;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

/** Calls `endpoint` as the signed-in user, or as a guest. Rejects with an `ApiError`. */
export async function callApi<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  input: z.input<Request>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, onUploadProgress }: CallOptions = {},
): Promise<z.output<Response>> {
  const response = await runAbortable(compact([getAccountSignal(), signal]), async (controller) =>
    axios
      .request<unknown>({
        ...buildHttpRequest(endpoint, input),
        baseURL: getServices().apiUrl,
        headers: await getAuthorizationHeaders(),
        timeout: timeoutMs,
        signal: controller.signal,
        onUploadProgress,
        validateStatus: null,
      })
      .catch(throwNetworkError),
  );
  if (response.status !== 200) throw parseErrorResponse(response.status, response.data);
  const result = endpoint.response.safeParse(response.data);
  if (result.success) return result.data;
  throw new ApiError('service_unavailable', `Response of ${endpoint.path} violates its schema`);
}

export async function getAuthorizationHeaders(): Promise<Record<string, string>> {
  const { auth } = getServices();
  await auth.authStateReady();
  const idToken = await auth.currentUser?.getIdToken().catch(throwNetworkError);
  return idToken ? { Authorization: `Bearer ${idToken}` } : {};
}

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error) return new ApiError(error.code, error.message);
  // Google's front end answers these itself, without the API's error body.
  const code = status === 413 ? 'request_too_large' : 'service_unavailable';
  return new ApiError(code, `HTTP status ${status} without an error body`);
}

/** Whether a request that failed with `error` may succeed, or have succeeded, unchanged. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_unreachable', 'service_unavailable', 'internal');
}

export function throwNetworkError(error: unknown): never {
  throw new ApiError('network_unreachable', String(error));
}
