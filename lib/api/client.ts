import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/types/api.generated';
import type { Network } from '@/types/services/core';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;
const SYNC_TIMEOUT_MS = 120_000;

/** Every request throws ApiError or NetworkError on failure. */
export interface Api extends Client<paths> {
  /** Sends an upload or opens a stream. The caller sets the timeout through `init.signal`. */
  sendRequest(path: string, init: RequestInit): Promise<Response>;
}

interface ApiOptions {
  apiUrl: string;
  network: Pick<Network, 'fetch'>;
  getSessionToken: () => string | null;
  onUnauthorized?: () => void;
}

export function createApi({ apiUrl, network, getSessionToken, onUnauthorized }: ApiOptions): Api {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function sendRequest(path: string, init: RequestInit): Promise<Response> {
    const sessionToken = getSessionToken();
    const headers = new Headers(init.headers);
    if (sessionToken) headers.set('Authorization', `Bearer ${sessionToken}`);
    const response = await wrapNetworkFailure(
      path,
      network.fetch(baseUrl + path, { ...init, headers }),
    );
    if (response.ok) return response;
    if (response.status === 401 && sessionToken && sessionToken === getSessionToken())
      onUnauthorized?.();
    throw await wrapNetworkFailure(path, readApiError(response));
  }

  // Buffers the body, so that the timeout also covers a response that stalls.
  async function sendJsonRequest(request: Request): Promise<Response> {
    const path = request.url.slice(baseUrl.length);
    const controller = new AbortController();
    const timeout = setTimeout(
      () => controller.abort(),
      path.startsWith('/sync/') ? SYNC_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    try {
      const { method, headers } = request;
      const response = await sendRequest(path, {
        method,
        headers,
        body: (await request.text()) || undefined,
        signal: controller.signal,
      });
      const body = await wrapNetworkFailure(path, response.text());
      return body ? new Response(body) : new Response(null, { status: 204 });
    } finally {
      clearTimeout(timeout);
    }
  }

  return { ...createClient<paths>({ baseUrl, fetch: sendJsonRequest }), sendRequest };
}

/** Returns the body of a successful response. */
export async function readBody<T>(request: Promise<{ data?: T }>): Promise<T> {
  return (await request).data as T;
}

async function wrapNetworkFailure<T>(path: string, operation: Promise<T>): Promise<T> {
  try {
    return await operation;
  } catch (cause) {
    throw new NetworkError(path, cause);
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body: { errorCode?: string; message?: string } = isJson ? await response.json() : {};
  return new ApiError(
    response.status,
    body.errorCode ?? 'internal',
    body.message ?? `HTTP status ${response.status}`,
  );
}
