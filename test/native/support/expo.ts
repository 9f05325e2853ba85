import { execFileSync } from 'node:child_process';
import { root } from './files';

/** Runs one of the Expo commands that Gradle and Xcode run, and gives what it printed. */
export function runExpo(tool: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}
