import { startTemporaryServer } from '@/scripts/devServer';

const BUILD_TIMEOUT_MS = 300_000;

/** Runs the Go server on its own database for one Jest file. `apiUrl` is set once the tests start. */
export function setUpTestServer() {
  const server = {};
  beforeAll(
    async () => void Object.assign(server, await startTemporaryServer({ isSeeded: false })),
    BUILD_TIMEOUT_MS,
  );
  afterAll(() => server.stopServer?.());
  return server;
}
