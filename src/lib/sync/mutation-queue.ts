import { splitIntoChunks } from '@/domain/collections';
import type { KeyValueStorage, PlatformAdapters } from '@/lib/platform/platform-adapters';

import type { Mutation, Operation, RejectedEdit } from './operations';
import { rebaseMutations, removeRejectedEdits, selectReportedEdits } from './rejections';
import type { Rejection } from './send-operations';
import type { Snapshot } from './snapshot';
import { listKeys, readEntries, removeKeys } from './storage-keys';

/** Queued edits exist nowhere else, so a new version must migrate the entries of the old one. */
const QUEUE_FORMAT_VERSION = 1;
/** Keeps an entry under Android's 2 MB limit even when every note has the maximum length. */
const MAX_OPERATION_COUNT = 250;

/**
 * One account's unsent mutations, and the rejected edits that the user has not seen yet. Every
 * change is persisted before it is visible. The caller must not run two writes concurrently.
 */
export class MutationQueue {
  mutations: readonly Mutation[] = [];
  rejectedEdits: readonly RejectedEdit[] = [];

  private readonly storage: KeyValueStorage;
  private readonly generateId: () => string;
  private readonly prefix: string;
  private readonly rejectedEditsByName = new Map<string, RejectedEdit[]>();
  private nextSequence = 0;

  constructor(
    adapters: Pick<PlatformAdapters, 'keyValueStorage' | 'generateId'>,
    accountId: string,
  ) {
    this.storage = adapters.keyValueStorage;
    this.generateId = adapters.generateId;
    this.prefix = `queue/v${QUEUE_FORMAT_VERSION}/${accountId}/`;
  }

  /** A corrupt entry is passed to `reportError` and skipped, so that it cannot block the rest. */
  async load(reportError: (error: unknown) => void): Promise<void> {
    const mutations: Mutation[] = [];
    for (const [name, json] of await readEntries(this.storage, this.prefix)) {
      try {
        if (name.startsWith('mutation/')) mutations.push(JSON.parse(json));
        else this.rejectedEditsByName.set(name, JSON.parse(json));
      } catch (error) {
        reportError(new Error(`Queue entry ${name} is not valid JSON`, { cause: error }));
      }
    }
    this.mutations = mutations.sort((left, right) => left.sequence - right.sequence);
    this.rejectedEdits = [...this.rejectedEditsByName.values()].flat();
    this.nextSequence = (mutations.at(-1)?.sequence ?? -1) + 1;
  }

  listOperationsAfter(mutation: Mutation): Operation[] {
    return this.mutations
      .filter(({ sequence }) => sequence > mutation.sequence)
      .flatMap(({ operations }) => operations);
  }

  /** Appends the operations of one user action. */
  async enqueue(operations: Operation[]): Promise<void> {
    const actionId = this.generateId();
    const mutations = splitIntoChunks(operations, MAX_OPERATION_COUNT).map((chunk) => ({
      sequence: this.nextSequence++,
      actionId,
      operations: chunk,
    }));
    await this.storage.multiSet(mutations.map((mutation) => this.toEntry(mutation)));
    this.mutations = [...this.mutations, ...mutations];
  }

  /** Moves what the server rejected from `mutation` to `rejectedEdits`. */
  async recordRejections(
    mutation: Mutation,
    rejections: Rejection[],
    snapshot: Snapshot,
  ): Promise<void> {
    const earlierMutations = this.mutations.filter(({ sequence }) => sequence < mutation.sequence);
    const laterMutations = this.mutations.filter(({ sequence }) => sequence > mutation.sequence);
    const laterOperations = this.listOperationsAfter(mutation);
    const reportedEdits = selectReportedEdits(rejections, laterOperations, snapshot);
    const rebasedMutations = rebaseMutations(laterMutations, rejections);
    const appliedMutation = removeRejectedEdits(mutation, rejections);

    // `mutation` is rewritten last, so that an interruption repeats these steps.
    if (reportedEdits.length > 0) {
      const name = `rejected/${this.generateId()}`;
      await this.storage.setItem(this.prefix + name, JSON.stringify(reportedEdits));
      this.rejectedEditsByName.set(name, reportedEdits);
      this.rejectedEdits = [...this.rejectedEdits, ...reportedEdits];
    }
    const changedMutations = rebasedMutations.filter(
      (rebased, index) => rebased !== laterMutations[index],
    );
    await this.storage.multiSet(
      [...changedMutations, appliedMutation].map((changed) => this.toEntry(changed)),
    );
    this.mutations = [...earlierMutations, appliedMutation, ...rebasedMutations];
  }

  /** Removes the mutations up to and including `lastSequence`. */
  async dequeue(lastSequence: number): Promise<void> {
    const sentMutations = this.mutations.filter(({ sequence }) => sequence <= lastSequence);
    await removeKeys(
      this.storage,
      sentMutations.map((mutation) => this.getKey(mutation)),
    );
    this.mutations = this.mutations.slice(sentMutations.length);
  }

  /** Removes `seenEdits`, an earlier value of `rejectedEdits`, and keeps any that arrived since. */
  async dismissRejectedEdits(seenEdits: readonly RejectedEdit[]): Promise<void> {
    const seenEditSet = new Set(seenEdits);
    const names = [...this.rejectedEditsByName]
      .filter(([, edits]) => edits.every((edit) => seenEditSet.has(edit)))
      .map(([name]) => name);
    await removeKeys(
      this.storage,
      names.map((name) => this.prefix + name),
    );
    for (const name of names) this.rejectedEditsByName.delete(name);
    this.rejectedEdits = [...this.rejectedEditsByName.values()].flat();
  }

  /** Removes every stored entry. The instance must not be used afterwards. */
  async clear(): Promise<void> {
    await removeKeys(this.storage, await listKeys(this.storage, this.prefix));
  }

  private getKey({ sequence }: Mutation): string {
    return `${this.prefix}mutation/${sequence}`;
  }

  private toEntry(mutation: Mutation): [string, string] {
    return [this.getKey(mutation), JSON.stringify(mutation)];
  }
}
