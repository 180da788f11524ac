import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_ROOT, runScript } from './environment';
import { listFiles, runExpo } from './native/exportBundles';
import { FORBIDDEN_TEXT, REQUIRED_TEXT_BY_FILE } from './native/requirements';

const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'config', 'assets'];

function checkBundles(outputDirectory: string): string[] {
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const sourceMapPaths = listFiles(outputDirectory).filter((filePath) => filePath.endsWith('.map'));
  if (sourceMapPaths.length < 2)
    return [`expected a source map per platform, got ${sourceMapPaths.length}`];
  return sourceMapPaths
    .flatMap((filePath): string[] => JSON.parse(readFileSync(filePath, 'utf8')).sources)
    .filter((source) => /^\/?(dev|__tests__)\//.test(source.replace(REPOSITORY_ROOT, '')))
    .map((source) => `a production bundle contains ${source}`);
}

function checkNativeProjects(projectDirectory: string): string[] {
  for (const input of PREBUILD_INPUTS)
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return Object.entries(REQUIRED_TEXT_BY_FILE).flatMap(([file, requiredTexts]) => {
    const content = readFileSync(path.join(projectDirectory, file), 'utf8');
    return [
      ...requiredTexts
        .filter((text) => !content.includes(text))
        .map((text) => `${file} lacks ${text}`),
      ...FORBIDDEN_TEXT.filter((text) => content.includes(text)).map(
        (text) => `${file} contains ${text}`,
      ),
    ];
  });
}

void runScript(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'roundbook-native-'));
  try {
    const failures = [
      ...checkNativeProjects(path.join(directory, 'project')),
      ...checkBundles(path.join(directory, 'bundles')),
    ];
    if (failures.length > 0) throw new Error(failures.join('\n'));
    console.log('The iOS and Android bundles and native projects are valid.');
  } finally {
    rmSync(directory, { recursive: true });
  }
});
