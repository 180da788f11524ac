const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential backoff with jitter: between half and all of the doubled delay. */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((delayMs * (1 + randomFraction)) / 2);
}

export interface RetryLoop {
  /** Starts an attempt now, or after the current one. Resolves when that attempt has ended. */
  requestAttempt(): Promise<void>;
  stopLoop(): void;
}

/** Runs `attempt` one at a time, and again with backoff while it resolves to false. */
export function createRetryLoop(attempt: () => Promise<boolean>): RetryLoop {
  let activeAttempts: Promise<void> | null = null;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  async function runAttempts(): Promise<void> {
    while (isRequested && !isStopped) {
      isRequested = false;
      failureCount = (await attempt()) ? 0 : failureCount + 1;
    }
    activeAttempts = null;
    if (failureCount > 0 && !isStopped)
      retryTimeout = setTimeout(requestAttempt, getRetryDelayMs(failureCount, Math.random()));
  }

  async function requestAttempt(): Promise<void> {
    if (isStopped) return;
    clearTimeout(retryTimeout);
    isRequested = true;
    activeAttempts ??= runAttempts();
    await activeAttempts;
  }

  return {
    requestAttempt,
    stopLoop() {
      isStopped = true;
      clearTimeout(retryTimeout);
    },
  };
}
