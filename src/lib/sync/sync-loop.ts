import type { DeviceEvents } from '@/lib/platform/platform-adapters';

import { RetryTimer } from './retry-timer';
import { createSerialExecutor } from './serial-executor';

interface SyncLoopOptions {
  deviceEvents: DeviceEvents;
  runCycle(signal: AbortSignal): Promise<void>;
  /** Returns the function that closes the socket. */
  openSocket(requestSync: () => void): () => void;
  onSuccess(): void;
  onFailure(error: unknown): void;
  onDisconnect(): void;
}

/** Decides when a sync cycle runs, and never runs two at once. */
export class SyncLoop {
  private readonly options: SyncLoopOptions;
  private readonly runSerially = createSerialExecutor();
  private readonly retryTimer = new RetryTimer();
  private unsubscribeFunctions: (() => void)[] = [];
  private closeSocket: (() => void) | null = null;
  private waitingCycle: Promise<void> | null = null;
  private abortController = new AbortController();
  private isRunning = false;
  private isConnected = true;
  private isForeground = true;

  constructor(options: SyncLoopOptions) {
    this.options = options;
  }

  start(): void {
    const { deviceEvents } = this.options;
    this.unsubscribeFunctions = [
      deviceEvents.subscribeToConnectivity((isConnected) => {
        if (isConnected === this.isConnected) return;
        this.isConnected = isConnected;
        if (!isConnected) this.handleDisconnect();
        this.applyDeviceState();
      }),
      deviceEvents.subscribeToForeground((isForeground) => {
        if (isForeground === this.isForeground) return;
        this.isForeground = isForeground;
        this.applyDeviceState();
      }),
    ];
    this.isRunning = true;
    this.applyDeviceState();
  }

  /** Resolves once no cycle is running. */
  async stop(): Promise<void> {
    this.isRunning = false;
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) unsubscribe();
    this.applyDeviceState();
    this.abortController.abort();
    await this.runSerially(() => Promise.resolve());
  }

  /** Settles with a cycle that begins after this call. Concurrent callers share that cycle. */
  syncNow(): Promise<void> {
    this.waitingCycle ??= this.runSerially(() => {
      this.waitingCycle = null;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  /** Starts a cycle unless the device is offline. A failure reaches `onFailure` only. */
  requestSync(): void {
    if (this.isRunning && this.isConnected) void Promise.allSettled([this.syncNow()]);
  }

  private get isActive(): boolean {
    return this.isRunning && this.isConnected && this.isForeground;
  }

  private applyDeviceState(): void {
    this.retryTimer.reset();
    this.closeSocket?.();
    this.closeSocket = this.isActive ? this.options.openSocket(() => this.requestSync()) : null;
    if (this.isActive) this.requestSync();
  }

  private handleDisconnect(): void {
    // A request on the lost connection would otherwise block the next cycle until its timeout.
    this.abortController.abort();
    this.options.onDisconnect();
  }

  private async runCycle(): Promise<void> {
    if (!this.isRunning) throw new Error('The sync loop is stopped');
    this.retryTimer.cancel();
    this.abortController = new AbortController();
    try {
      await this.options.runCycle(this.abortController.signal);
    } catch (error) {
      if (this.isRunning) this.options.onFailure(error);
      if (this.isActive) this.retryTimer.schedule(() => this.requestSync());
      throw error;
    }
    this.retryTimer.reset();
    if (this.isRunning) this.options.onSuccess();
  }
}
