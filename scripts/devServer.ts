import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { readEnvironment, runGo, SERVER_DIRECTORY } from './environment';

export interface DevServer {
  apiUrl: string;
  child: ChildProcess;
  stopServer(): Promise<void>;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

/** Builds and starts server/dev, and resolves once it listens. */
export async function startDevServer(
  flags: string[],
  overrides: Record<string, string> = {},
): Promise<DevServer> {
  // `go run` would not pass a termination signal on to the server.
  runGo(['build', '-o', 'bin/', './dev']);
  const child = spawn(path.join(SERVER_DIRECTORY, 'bin', 'dev'), flags, {
    env: { ...readEnvironment(), ...overrides },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const address = await new Promise<string>((resolve, reject) => {
    child.once('close', () => reject(new Error('The dev server did not start.')));
    createInterface(child.stderr).on('line', (line) => {
      const listeningAddress = / listening addr=(\S+)/.exec(line)?.[1];
      if (listeningAddress) resolve(listeningAddress.replace('[::]', '127.0.0.1'));
      else process.stderr.write(`${line}\n`);
    });
  });
  return { apiUrl: `http://${address}`, child, stopServer: () => stopProcess(child) };
}

/** Starts a server on a free port, with a database that is dropped when it stops. */
export async function startTemporaryServer({
  isSeeded,
}: {
  isSeeded: boolean;
}): Promise<DevServer> {
  return startDevServer(['-temporary', `-seed=${isSeeded}`], {
    HTTP_ADDR: `127.0.0.1:${await findFreePort()}`,
    PUBLIC_URL: '',
  });
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
