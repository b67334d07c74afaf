import { ContentError } from '../content/tsv';

/** Runs `command`. Invalid content is reported as one line, and any other error with its stack. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ContentError ? error.message : error);
    process.exitCode = 1;
  }
}
