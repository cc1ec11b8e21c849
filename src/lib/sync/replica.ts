import type { AccountData } from '@/domain/models';
import type { SyncApi } from '@/lib/api/sync';

import { applyOperations } from './apply-operations';
import type { EditContext } from './build-operations';
import type { Cache, Checkpoint } from './cache';
import type { MutationQueue } from './mutation-queue';
import type { Mutation, Operation, RejectedEdit } from './operations';
import { EMPTY_PROJECTION, projectSnapshot } from './projection';
import { sendOperations } from './send-operations';
import { createSerialExecutor } from './serial-executor';
import { applyPull, EMPTY_SNAPSHOT, type Snapshot } from './snapshot';
import { backdateWithdrawnSales } from './withdrawn-sales';

/** A smaller change of the clock offset is network jitter, and not worth a storage write. */
const CLOCK_TOLERANCE_MS = 1000;

interface ReplicaState {
  data: AccountData;
  /** Whether `data` includes a complete snapshot from the server. */
  hasSnapshot: boolean;
  pendingMutationCount: number;
  rejectedEdits: readonly RejectedEdit[];
}

interface ReplicaOptions {
  cache: Cache;
  queue: MutationQueue;
  getTimeMs(): number;
  reportError(error: unknown): void;
  onChange(state: ReplicaState): void;
}

/** One account's local copy: the server's rows, with the queued mutations on top. */
export class Replica {
  private readonly options: ReplicaOptions;
  private readonly runQueueWrite = createSerialExecutor();
  private serverSnapshot = EMPTY_SNAPSHOT;
  private checkpoint: Checkpoint | null = null;
  private hasSnapshot = false;
  private clockOffsetMs = 0;
  private projection = EMPTY_PROJECTION;
  private lastSentSequence = -1;

  constructor(options: ReplicaOptions) {
    this.options = options;
  }

  async load(): Promise<void> {
    const { cache, queue, reportError } = this.options;
    await queue.load(reportError);
    try {
      const { snapshot, checkpoint } = await cache.read();
      // Without a checkpoint the rows may be incomplete.
      this.serverSnapshot = checkpoint
        ? snapshot
        : { ...EMPTY_SNAPSHOT, profile: snapshot.profile };
      this.checkpoint = checkpoint;
      this.hasSnapshot = checkpoint !== null;
      this.clockOffsetMs = checkpoint?.clockOffsetMs ?? 0;
    } catch (error) {
      // The first pull has no cursor, so it replaces the unreadable cache.
      reportError(error);
    }
    this.publishState(this.applyQueue());
  }

  /** Persists the operations of one user action. Resolves to the rows just before it. */
  enqueue(buildOperations: (context: EditContext) => Operation[]): Promise<Snapshot> {
    return this.runQueueWrite(async () => {
      const { snapshot } = this.projection;
      const nowMs = this.options.getTimeMs() + this.clockOffsetMs;
      const operations = buildOperations({ snapshot, nowMs });
      if (operations.length > 0) await this.options.queue.enqueue(operations);
      // Applies only the new operations, so that a long queue does not slow down a save.
      this.publishState(applyOperations(snapshot, operations));
      return snapshot;
    });
  }

  dismissRejectedEdits(seenEdits: readonly RejectedEdit[]): Promise<void> {
    return this.writeQueue((queue) => queue.dismissRejectedEdits(seenEdits));
  }

  /** Resolves once the queue writes that have already been requested are finished. */
  waitForQueueWrites(): Promise<void> {
    return this.runQueueWrite(() => Promise.resolve());
  }

  /** Sends, pulls, then dequeues. The caller must not run two cycles concurrently. */
  async runSyncCycle(api: SyncApi): Promise<void> {
    await this.sendMutations(api);
    await this.pullChanges(api);
    // The cache now holds the result of each sent mutation, so dequeuing changes nothing on screen.
    await this.writeQueue(async (queue) => {
      await queue.dequeue(this.lastSentSequence);
      this.hasSnapshot = true;
    });
  }

  private findUnsentMutation(): Mutation | undefined {
    return this.options.queue.mutations.find(({ sequence }) => sequence > this.lastSentSequence);
  }

  private async sendMutations(api: SyncApi): Promise<void> {
    for (;;) {
      const mutation = this.findUnsentMutation();
      if (!mutation) return;
      const laterOperations = this.options.queue.listOperationsAfter(mutation);
      const operations = backdateWithdrawnSales(mutation.operations, laterOperations);
      const rejections = await sendOperations(api, operations);
      if (rejections.length > 0) {
        await this.writeQueue((queue) =>
          queue.recordRejections(mutation, rejections, this.serverSnapshot),
        );
      }
      this.lastSentSequence = mutation.sequence;
    }
  }

  private async pullChanges(api: SyncApi): Promise<void> {
    const { cache, getTimeMs } = this.options;
    const previousCheckpoint = this.checkpoint;
    const response = await api.pullChanges(previousCheckpoint?.cursor ?? null);
    const snapshot = applyPull(this.serverSnapshot, response);
    this.clockOffsetMs = Date.parse(response.serverTime) - getTimeMs();
    if (
      !response.isFullSnapshot &&
      response.cursor === previousCheckpoint?.cursor &&
      Math.abs(this.clockOffsetMs - previousCheckpoint.clockOffsetMs) < CLOCK_TOLERANCE_MS
    ) {
      return;
    }

    // If a write fails, the stored rows are unknown, and the next pull must replace them all.
    this.checkpoint = null;
    if (response.isFullSnapshot) await cache.clear();
    await cache.writeChanges(
      response.isFullSnapshot ? EMPTY_SNAPSHOT : this.serverSnapshot,
      snapshot,
    );
    const checkpoint = { cursor: response.cursor, clockOffsetMs: this.clockOffsetMs };
    await cache.writeCheckpoint(checkpoint);
    this.checkpoint = checkpoint;
    this.serverSnapshot = snapshot;
  }

  private writeQueue(write: (queue: MutationQueue) => Promise<void>): Promise<void> {
    return this.runQueueWrite(async () => {
      await write(this.options.queue);
      this.publishState(this.applyQueue());
    });
  }

  private applyQueue(): Snapshot {
    const operations = this.options.queue.mutations.flatMap((mutation) => mutation.operations);
    return applyOperations(this.serverSnapshot, operations);
  }

  private publishState(snapshot: Snapshot): void {
    const { mutations, rejectedEdits } = this.options.queue;
    this.projection = projectSnapshot(snapshot, this.projection);
    this.options.onChange({
      data: this.projection.data,
      hasSnapshot: this.hasSnapshot,
      pendingMutationCount: new Set(mutations.map(({ actionId }) => actionId)).size,
      rejectedEdits,
    });
  }
}
