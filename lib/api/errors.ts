import { logError } from '@/lib/logError';

/** The server answered with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No complete response arrived. The server may still have applied the request. */
export class NetworkError extends Error {
  constructor(path: string, cause: unknown) {
    super(`request failed, path=${path}`, { cause });
    this.name = 'NetworkError';
  }
}

export function hasErrorCode(error: unknown, errorCode: string): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

/** Reports whether the server refused a request, so that sending it again cannot succeed. */
export function isPermanentRefusal(error: unknown): boolean {
  return error instanceof ApiError && [400, 403, 413, 422].includes(error.status);
}

/** For background requests that are repeated later: only a failure on the device is logged. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) logError(error);
}
