import { parseArgs } from 'node:util';

import { z } from 'zod';

/** Reads `--name value` from the command line for each of `names`, and fails if one is missing. */
export function parseRequiredOptions<const Name extends string>(
  names: readonly Name[],
): Record<Name, string> {
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  return z.record(z.enum(names), z.string()).parse({ ...parseArgs({ options }).values });
}
