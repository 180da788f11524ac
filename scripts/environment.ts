import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

/** Returns the process environment over the values in .env. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const envPath = path.join(REPOSITORY_ROOT, '.env');
  return {
    ...(existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {}),
    ...process.env,
  };
}

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) =>
        names.map((name) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  return executablePath;
}

export function runGo(args: string[]): void {
  if (spawnSync('go', ['version']).error)
    throw new Error('Go was not found on PATH. Install Go 1.26 or newer.');
  execFileSync('go', args, { cwd: SERVER_DIRECTORY, env: readEnvironment(), stdio: 'inherit' });
}

/** Runs a script's body, and reports a failure without a stack trace. */
export async function runScript(body: () => Promise<void> | void): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
