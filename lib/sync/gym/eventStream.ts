import { createParser } from 'eventsource-parser';
import type { Api } from '@/lib/api/client';
import { logUnexpectedError, NetworkError } from '@/lib/api/errors';
import type { Unsubscribe } from '@/types/services/core';
import { getRetryDelayMs } from '../retryLoop';

const EVENTS_PATH = '/me/events';
// The server sends a heartbeat every 25 s, and Android's fetch has no timeout of its own.
const IDLE_TIMEOUT_MS = 60_000;

/** Calls `onChange` for each server-sent event. Reconnects with backoff until unsubscribed. */
export function subscribeToGymEvents(api: Api, onChange: () => void): Unsubscribe {
  let controller: AbortController;
  // Holds the idle timeout while connected, and the reconnection delay otherwise.
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function replaceTimeout(callback: () => void, delayMs: number): void {
    clearTimeout(timeout);
    if (!isClosed) timeout = setTimeout(callback, delayMs);
  }

  async function connectStream(): Promise<void> {
    controller = new AbortController();
    const restartIdleTimeout = (): void =>
      replaceTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    const parser = createParser({
      onEvent() {
        failureCount = 0;
        onChange();
      },
    });
    restartIdleTimeout();
    await readStream(api, controller.signal, (text) => {
      restartIdleTimeout();
      parser.feed(text);
    }).catch(logUnexpectedError);
    failureCount++;
    replaceTimeout(connectStream, getRetryDelayMs(failureCount, Math.random()));
  }

  void connectStream();
  return () => {
    isClosed = true;
    clearTimeout(timeout);
    controller.abort();
  };
}

async function readStream(
  api: Api,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<void> {
  const response = await api.sendRequest(EVENTS_PATH, {
    signal,
    headers: { Accept: 'text/event-stream' },
  });
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  while (reader) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new NetworkError(EVENTS_PATH, cause);
    });
    if (done) return;
    onText(decoder.decode(value, { stream: true }));
  }
}
