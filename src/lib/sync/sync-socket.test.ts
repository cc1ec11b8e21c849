import { openSyncSocket } from './sync-socket';

function openSocket() {
  const sockets = [];
  const requestSync = jest.fn();
  const onUnauthorized = jest.fn();
  function createSocket(url) {
    const listeners = {};
    const addEventListener = (type, listener) => (listeners[type] = listener);
    sockets.push({ url, listeners, addEventListener, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const options = {
    apiUrl: 'https://api.homestand.test/',
    getToken: () => 'token-1',
    createSocket,
    onUnauthorized,
  };
  return {
    sockets,
    requestSync,
    onUnauthorized,
    closeSocket: openSyncSocket(options, requestSync),
  };
}

beforeEach(() => jest.useFakeTimers());

it('sends the token as its first message, and not in the URL', () => {
  const [socket] = openSocket().sockets;

  socket.listeners.open();

  expect(socket.url).toBe('wss://api.homestand.test/sync/websocket');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it('requests a sync on a message', () => {
  const { sockets, requestSync } = openSocket();

  sockets[0].listeners.message();

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('reconnects after the connection drops', () => {
  const { sockets } = openSocket();

  sockets[0].listeners.close({ code: 1006 });
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after it was closed', () => {
  const { sockets, closeSocket } = openSocket();

  closeSocket();
  sockets[0].listeners.close({ code: 1000 });
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it('reports its token as refused on close code 4401', () => {
  const { sockets, onUnauthorized } = openSocket();

  sockets[0].listeners.close({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('closes a socket again when it opens after it was closed', () => {
  const { sockets, closeSocket } = openSocket();

  closeSocket();
  sockets[0].listeners.open();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
  expect(sockets[0].send).not.toHaveBeenCalled();
});
