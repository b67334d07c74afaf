import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const DEFAULT_SERVICE_URLS = {
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/wortfarbe',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
};

export function getServiceUrls(): typeof DEFAULT_SERVICE_URLS {
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_SERVICE_URLS.DATABASE_URL,
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_SERVICE_URLS.REDIS_URL,
  };
}

export function getExecutablePath(virtualEnvironment: string, name: string): string {
  return process.platform === 'win32'
    ? path.join(virtualEnvironment, 'Scripts', `${name}.exe`)
    : path.join(virtualEnvironment, 'bin', name);
}

/** Starts Python from server/.venv, with server/ and dev/server/ on its module path. */
export function spawnPython(args: string[], options: SpawnOptions = {}): ChildProcess {
  const virtualEnvironment = path.join(SERVER_DIRECTORY, '.venv');
  if (!existsSync(getExecutablePath(virtualEnvironment, 'django-admin'))) {
    throw new Error(
      "The server's Python packages are not installed. Run `npm run server:install`.\n" +
        'Everything except sign-in and sync works without the server.',
    );
  }
  return spawn(getExecutablePath(virtualEnvironment, 'python'), args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: {
      ...process.env,
      ...getServiceUrls(),
      PYTHONPATH: [SERVER_DIRECTORY, __dirname].join(path.delimiter),
      PYTHONUTF8: '1',
      ...options.env,
    },
  });
}

export function spawnDevServer(options: SpawnOptions = {}): ChildProcess {
  return spawnPython(['-m', 'devserver'], {
    ...options,
    env: { ...options.env, DJANGO_SETTINGS_MODULE: 'devserver.settings' },
  });
}

/** Makes this process stop with the child, and forwards termination signals to it. */
export function runInForeground(startChild: () => ChildProcess): void {
  try {
    const child = startChild();
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => child.kill(signal));
    }
    child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
