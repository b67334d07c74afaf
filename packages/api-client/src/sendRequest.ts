import { ApiError } from './ApiError';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

export interface FetchResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

/** Returns the response body, or throws ApiError. The timeout includes reading the body. */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<FetchResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { data, error, response } = await send(controller.signal)
    .catch((cause: unknown) => {
      const kind = controller.signal.aborted ? 'timeout' : 'unreachable';
      throw new ApiError({ kind, isRetryable: true }, { cause });
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw new ApiError({
      kind: 'response',
      isRetryable: response.status >= 500,
      status: response.status,
      code: error?.code,
      retryAtMs: error?.retryAfterSeconds && Date.now() + error.retryAfterSeconds * 1000,
    });
  }
  return data as Data;
}
