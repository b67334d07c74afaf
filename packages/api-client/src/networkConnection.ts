import type { ServerConnection } from './types';

/** A connection through the platform's `fetch` and `WebSocket`. */
export function createNetworkConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl: baseUrl.replace(/\/$/, ''),
    fetch: (request) => fetch(request),
    openSocket(url, listener) {
      const socket = new WebSocket(url);
      socket.onopen = () => listener.onOpen();
      socket.onmessage = (event) => listener.onMessage(String(event.data));
      socket.onclose = (event) => listener.onClose(event.code);
      return socket;
    },
  };
}
