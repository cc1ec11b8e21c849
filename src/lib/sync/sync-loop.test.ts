import { SyncLoop } from './sync-loop';
import { FakeDeviceEvents } from '../../../test/memory-adapters';

async function startLoop(runCycle = jest.fn(async () => {})) {
  const deviceEvents = new FakeDeviceEvents();
  const closeSocket = jest.fn();
  const loop = new SyncLoop({
    deviceEvents,
    runCycle,
    openSocket: () => closeSocket,
    onSuccess() {},
    onFailure() {},
    onDisconnect() {},
  });
  loop.start();
  await jest.advanceTimersByTimeAsync(0);
  return { loop, deviceEvents, runCycle, closeSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('runs one more cycle for all requests made during a cycle, after it ends', async () => {
  const { loop, runCycle } = await startLoop(
    jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100))),
  );

  loop.requestSync();
  loop.requestSync();
  await jest.advanceTimersByTimeAsync(99);
  expect(runCycle).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

it('backs off to one retry every 3 s', async () => {
  const { runCycle } = await startLoop(jest.fn().mockRejectedValue(new Error('unreachable')));
  await jest.advanceTimersByTimeAsync(60_000);
  runCycle.mockClear();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(runCycle).toHaveBeenCalledTimes(10);
});

it('closes the socket and stops retrying in the background', async () => {
  const { deviceEvents, runCycle, closeSocket } = await startLoop(
    jest.fn().mockRejectedValue(new Error('unreachable')),
  );

  deviceEvents.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(closeSocket).toHaveBeenCalled();
  expect(runCycle).toHaveBeenCalledTimes(1);
});

it.each(['setForeground', 'setConnected'])(
  'runs a cycle when %s turns true',
  async (methodName) => {
    const { deviceEvents, runCycle } = await startLoop();

    deviceEvents[methodName](false);
    deviceEvents[methodName](true);
    await jest.advanceTimersByTimeAsync(0);

    expect(runCycle).toHaveBeenCalledTimes(2);
  },
);

it('aborts the running cycle when the connection is lost', async () => {
  const { deviceEvents, runCycle } = await startLoop(jest.fn(() => new Promise(() => {})));

  deviceEvents.setConnected(false);

  expect(runCycle.mock.calls[0][0].aborted).toBe(true);
});
