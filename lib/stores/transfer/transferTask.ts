/** The link between a long export or restore and the screen that started it. */
export interface TransferTask {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export class CancellationError extends Error {
  constructor() {
    super('transfer was cancelled');
    this.name = 'CancellationError';
  }
}

/** Throws CancellationError when `task` was cancelled. */
export function reportProgress(task: TransferTask, fraction: number): void {
  if (task.signal.aborted) throw new CancellationError();
  task.onProgress(Math.min(1, fraction));
}
