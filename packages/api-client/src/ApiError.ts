import type { ErrorCode } from './types';

type ApiFailure =
  | { kind: 'unreachable' | 'timeout'; isRetryable: true }
  /** The session ended before the response arrived, and the response was discarded. */
  | { kind: 'sessionClosed'; isRetryable: false }
  | {
      kind: 'response';
      isRetryable: boolean;
      status: number;
      /** Absent if something other than the API answered, such as a proxy. */
      code?: ErrorCode;
      /** When a rate limit ends, on this device's clock. */
      retryAtMs?: number;
    };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, options?: ErrorOptions) {
    super(`API request failed: ${JSON.stringify(failure)}`, options);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError && error.failure.kind === 'response'
    ? error.failure.code
    : undefined;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.isRetryable;
}
