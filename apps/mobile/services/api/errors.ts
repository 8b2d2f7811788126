import { isAxiosError } from 'axios';

import type { ApiError } from './types';

/** A failed API request. Unlike an axios error it holds no header or body, so it is safe to report. */
export class RequestError extends Error {
  constructor(
    /** Null if no response arrived. */
    readonly status: number | null,
    readonly code: string,
  ) {
    super(`API request failed with status ${status ?? 'none'} and code ${code}`);
    this.name = 'RequestError';
  }
}

export function toRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiError> | null>(error)) return error;
  if (!error.response) return new RequestError(null, 'no_connection');
  // A proxy's error page has no `code`.
  return new RequestError(error.response.status, error.response.data?.code ?? 'service_unavailable');
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True if the server refused the request itself, so that sending it again cannot succeed. */
export function isPermanentRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
