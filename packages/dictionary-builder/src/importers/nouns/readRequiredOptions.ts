import { parseArgs } from 'node:util';

/** Reads one required `--name value` option per name from the command line. */
export function readRequiredOptions<const Name extends string>(
  names: readonly Name[],
): Record<Name, string> {
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' as const }]));
  const { values } = parseArgs({ options });
  const missingNames = names.filter((name) => values[name] === undefined);
  if (missingNames.length > 0) {
    throw new Error(`Missing options: ${missingNames.map((name) => `--${name}`).join(', ')}`);
  }
  return values as Record<Name, string>;
}
