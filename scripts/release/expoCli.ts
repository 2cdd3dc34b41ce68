import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline and returns its standard output. Without `appVariant`, the config is the release one. */
export function runExpoCli(cliArguments: string[], appVariant?: 'development'): string {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'inherit'],
    });
}
