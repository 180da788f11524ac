import { createRetryLoop, getRetryDelayMs } from '@/lib/sync/retryLoop';

beforeEach(() => jest.useFakeTimers());

describe('retry loop', () => {
  it.each([
    [1, 0, 1000],
    [1, 1, 2000],
    [3, 1, 8000],
    [50, 1, 300_000],
  ])('waits after failure %i with jitter %d for %i ms', (failureCount, jitter, expected) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expected);
  });

  it('retries until an attempt succeeds', async () => {
    const attempt = jest
      .fn()
      .mockResolvedValueOnce(false)
      .mockResolvedValueOnce(false)
      .mockResolvedValue(true);

    await createRetryLoop(attempt).requestAttempt();
    await jest.runAllTimersAsync();

    expect(attempt).toHaveBeenCalledTimes(3);
  });

  it('merges the requests made during an attempt into one more', async () => {
    const attempt = jest.fn().mockResolvedValue(true);
    const { requestAttempt } = createRetryLoop(attempt);

    await Promise.all([requestAttempt(), requestAttempt(), requestAttempt()]);

    expect(attempt).toHaveBeenCalledTimes(2);
  });
});
