/** Starts Metro, the browser preview and the server. Ctrl-C stops all three. */
import { concurrently } from 'concurrently';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '5173';
const serverUrl = `http://localhost:${process.env.SERVER_PORT ?? '8000'}`;

console.log(`
  Preview  http://127.0.0.1:${previewPort}
  Metro    http://localhost:${metroPort}  (npm run android, npm run ios)
  Server   ${serverUrl}
`);

const { commands, result } = concurrently(
  [
    { name: 'preview', command: 'npm run -s preview' },
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} --no-interactive`,
      env: { WORTFARBE_API_BASE_URL: process.env.WORTFARBE_API_BASE_URL ?? serverUrl },
    },
    { name: 'server', command: 'npm run -s server:dev' },
  ],
  { prefix: 'name', prefixColors: 'auto' },
);

// The other processes keep running: only sign-in and sync need the server.
commands
  .find((command) => command.name === 'server')
  ?.close.subscribe(({ exitCode, killed }) => {
    if (exitCode === 1 && !killed) {
      console.log('The server did not start. Everything except sign-in and sync still works.');
    }
  });

result.catch(() => {
  process.exitCode = 1;
});
