import { RetryTimer } from './retry-timer';

const SESSION_ENDED_CLOSE_CODE = 4401;

/** The subset of `WebSocket` that the app uses. */
export interface Socket {
  addEventListener(type: 'open' | 'message', listener: () => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
  send(message: string): void;
  close(): void;
}

export interface SyncSocketOptions {
  apiUrl: string;
  createSocket(url: string): Socket;
  getToken(): string | null;
  onUnauthorized(token: string): void;
}

/**
 * Keeps a socket open, and returns the function that closes it. `requestSync` runs on each message,
 * and on each close, which detects an outage and amounts to polling where sockets are blocked.
 */
export function openSyncSocket(options: SyncSocketOptions, requestSync: () => void): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/websocket`;
  const retryTimer = new RetryTimer();
  let currentSocket: Socket | null = null;

  function connect(): void {
    const token = options.getToken();
    if (token === null) return;
    const socket = options.createSocket(url);
    currentSocket = socket;
    socket.addEventListener('open', () => {
      // Android ignores `close` on a socket that is still connecting.
      if (socket === currentSocket) socket.send(JSON.stringify({ token }));
      else socket.close();
    });
    socket.addEventListener('message', () => {
      if (socket !== currentSocket) return;
      retryTimer.reset();
      requestSync();
    });
    socket.addEventListener('close', ({ code }) => {
      if (socket !== currentSocket) return;
      retryTimer.schedule(connect);
      if (code === SESSION_ENDED_CLOSE_CODE) options.onUnauthorized(token);
      else requestSync();
    });
  }

  connect();
  return () => {
    const socket = currentSocket;
    currentSocket = null;
    retryTimer.cancel();
    socket?.close();
  };
}
