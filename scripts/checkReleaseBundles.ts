/** Exports the iOS and Android bundles, and fails if one holds code from outside the app. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../dev/stack/paths';
import { runExpo } from '../dev/stack/processes/expoCli';
import { runEntryPoint } from '../dev/stack/setupError';

const PLATFORMS = ['ios', 'android'];
/** Source maps name each module by its path from the repository root. */
const APP_SOURCE = '/src/App.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|bench|scripts|server|hub)\/|^\/src\/.*\.test\.tsx?$/;
/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(REPOSITORY_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources);
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map must list ${APP_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

runEntryPoint(async () => {
  const exportArguments = [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  await runExpo(REPOSITORY_DIRECTORY, exportArguments, { API_URL: 'https://varde.example.com' });
  PLATFORMS.forEach(checkBundle);
});
