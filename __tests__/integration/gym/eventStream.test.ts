import { subscribeToGymEvents } from '@/lib/sync/gym/eventStream';

const FIRST_RETRY_MS = 2000;

function subscribeToFakeServer() {
  const connections = [];
  const onChange = jest.fn();
  const sendRequest = async (_path, { signal }) => ({
    body: new ReadableStream({
      start(connection) {
        connections.push(connection);
        signal.addEventListener('abort', () => connection.error(signal.reason));
      },
    }),
  });
  return { connections, onChange, unsubscribe: subscribeToGymEvents({ sendRequest }, onChange) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('subscribeToGymEvents', () => {
  it('reports an event that is split across chunks, and no heartbeat', async () => {
    const { connections, onChange } = subscribeToFakeServer();

    for (const text of [': heartbeat\n\nevent: change\nda', 'ta: {}\n\n'])
      connections[0].enqueue(new TextEncoder().encode(text));
    await jest.advanceTimersByTimeAsync(0);

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('reconnects after the server ends the stream', async () => {
    const { connections } = subscribeToFakeServer();

    connections[0].close();
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);

    expect(connections).toHaveLength(2);
  });

  it('reconnects after 60 s of silence', async () => {
    const { connections } = subscribeToFakeServer();

    await jest.advanceTimersByTimeAsync(60_000 + FIRST_RETRY_MS);

    expect(connections).toHaveLength(2);
  });

  it('leaves no timer after unsubscribing', async () => {
    subscribeToFakeServer().unsubscribe();

    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
