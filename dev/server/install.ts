import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { getExecutablePath, ROOT_DIRECTORY, SERVER_DIRECTORY } from './python';

// Poetry must not share the environment that it manages.
const POETRY_ENVIRONMENT = path.join(ROOT_DIRECTORY, 'build', 'poetry');
const POETRY_REQUIREMENT = 'poetry>=2.1,<3';
const PREREQUISITES =
  'The server needs Python 3.11 or newer with venv, a C compiler, pkg-config and the MySQL client ' +
  'headers (Debian: default-libmysqlclient-dev; macOS: brew install mysql pkg-config).';

function runCommand(command: string, args: string[]): void {
  const { status } = spawnSync(command, args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    // Poetry would install into an active environment instead of server/.venv.
    env: { ...process.env, VIRTUAL_ENV: undefined, CONDA_PREFIX: undefined },
  });
  if (status !== 0) {
    console.error(`\`${command} ${args.join(' ')}\` failed.\n${PREREQUISITES}`);
    process.exit(1);
  }
}

runCommand(process.env.PYTHON ?? 'python3', ['-m', 'venv', POETRY_ENVIRONMENT]);
runCommand(getExecutablePath(POETRY_ENVIRONMENT, 'pip'), [
  'install',
  '--quiet',
  POETRY_REQUIREMENT,
]);
runCommand(getExecutablePath(POETRY_ENVIRONMENT, 'poetry'), ['sync', '--no-interaction']);
