import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo from contacting its servers and from opening a browser or a debugger window. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export async function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<void> {
  const [exitCode, signal] = await once(spawnExpo(...parameters), 'exit');
  if (exitCode !== 0) throw new Error(`Expo exited with ${exitCode ?? signal}`);
}
