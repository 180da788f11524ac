import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startDevServer, stopProcess } from './devServer';
import { readEnvironment, REPOSITORY_ROOT, runScript } from './environment';

void runScript(async () => {
  const environment = readEnvironment();
  const previewPort = environment.PREVIEW_PORT ?? '8081';
  const server = await startDevServer(process.argv.slice(2));
  console.log(
    `App:    http://localhost:${previewPort}\nServer: ${server.apiUrl}\nE-mail: ${server.apiUrl}/dev/inbox\nCtrl-C stops both.\n`,
  );

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', previewPort],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...environment, EXPO_PUBLIC_API_URL: server.apiUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    once(expo, 'exit'),
    once(server.child, 'exit'),
  ]);
  await Promise.all([stopProcess(expo), server.stopServer()]);
  process.exitCode = expo.exitCode || server.child.exitCode || 0;
});
