import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../environment';

export function runExpo(args: string[], workingDirectory: string = REPOSITORY_ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: 'true', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
