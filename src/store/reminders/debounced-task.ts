import { createSerialExecutor } from '@/lib/sync/serial-executor';

interface DebouncedTask {
  /** Runs the task after the delay. Calls made in the meantime share that run. */
  runSoon(): void;
  /** Runs the task as soon as its current run, if any, has finished. */
  runNow(): void;
  /** Drops a run that is waiting for its delay. */
  cancel(): void;
}

/** Wraps `task` so that its runs never overlap. `onError` receives each failure. */
export function createDebouncedTask(
  task: () => Promise<void>,
  delayMs: number,
  onError: (error: unknown) => void,
): DebouncedTask {
  const runSerially = createSerialExecutor();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function runNow(): void {
    cancel();
    runSerially(task).catch(onError);
  }

  function runSoon(): void {
    timeout ??= setTimeout(runNow, delayMs);
  }

  return { runSoon, runNow, cancel };
}
