import { ApiError, type SessionClient } from '@wortfarbe/api-client';

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_COUNT = 60;

/** Asks the server to build an export, and returns its link once the file exists. */
export async function createExportLink(client: SessionClient): Promise<string> {
  const { id } = await client.requestExport();
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex++) {
    const { url } = await client.getExport(id);
    if (url !== null) {
      return url;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new ApiError({ kind: 'timeout', isRetryable: true });
}
