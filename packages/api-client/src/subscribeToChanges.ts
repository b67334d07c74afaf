import type { SessionClient } from './SessionClient';
import type { ServerConnection, Socket } from './types';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Calls `onSignal` for each change on another device, and after each connect, since changes may
 * have been missed. Reconnects with exponential backoff until the returned function is called.
 */
export function subscribeToChanges(
  connection: ServerConnection,
  client: SessionClient,
  onSignal: () => void,
): () => void {
  const url = `${connection.baseUrl.replace(/^http/, 'ws')}/sync/events`;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isSubscribed = true;

  function connect(): Socket {
    const { accessToken } = client.session;
    return connection.openSocket(url, {
      onOpen() {
        if (isSubscribed) {
          socket.send(JSON.stringify({ accessToken }));
        } else {
          // React Native on Android ignores `close` while a socket is still connecting.
          socket.close();
        }
      },
      onMessage() {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onSignal();
      },
      onClose(code) {
        if (!isSubscribed) {
          return;
        }
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          // After a failed renewal the next connect is refused again, which repeats it.
          client.renewSession(accessToken).catch(() => undefined);
        }
        // The jitter spreads the reconnects that follow a server restart.
        reconnectTimer = setTimeout(
          () => (socket = connect()),
          reconnectDelayMs * (1 + Math.random()),
        );
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      },
    });
  }

  let socket = connect();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
