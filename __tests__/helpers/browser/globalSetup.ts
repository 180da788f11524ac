import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { startTemporaryServer } from '@/scripts/devServer';
import { REPOSITORY_ROOT } from '@/scripts/environment';

/** Serves the exported preview and a seeded server, each on a free port. */
export default async function startServers() {
  const server = await startTemporaryServer({ isSeeded: true });
  const preview = createServer(
    sirv(path.join(REPOSITORY_ROOT, 'dev/dist'), { dev: true, single: true }),
  );
  await once(preview.listen(0, '127.0.0.1'), 'listening');
  process.env.TEST_API_URL = server.apiUrl;
  // A preset PREVIEW_URL selects a running `expo start dev` in place of the export.
  process.env.PREVIEW_URL ??= `http://127.0.0.1:${preview.address().port}`;
  return async () => {
    preview.close();
    await server.stopServer();
  };
}
