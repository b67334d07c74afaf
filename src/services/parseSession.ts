import type { Session } from '@wortfarbe/api-client';
import { z } from 'zod';

const sessionSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

/** Returns null if `json` is not a stored session, so that the user can sign in again. */
export function parseSession(json: string): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
