import type { ErrorBody, ErrorCode } from '@wortfarbe/api-client';

/** Thrown by the in-memory server's handlers, and rendered in the API's error format. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`${status} ${code}`);
  }

  toResponse(): Response {
    const { status, code, message, retryAfterSeconds } = this;
    return Response.json({ code, message, retryAfterSeconds } satisfies ErrorBody, { status });
  }
}
