import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidatePaths = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${CHROMIUM_NAMES.join(', ')}`);
    return executablePath;
}

/** Runs against a fresh export of the dev entry, served on a free port. `exportFlags` go to `expo export`. */
export function createBaseConfig(suiteName: string, exportFlags: string[] = []): PlaywrightTestConfig {
    return {
        outputDir: path.resolve(__dirname, '../../test-results', suiteName),
        reporter: 'list',
        // Both timeouts only end a hang; they leave room for a loaded machine.
        timeout: 240_000,
        expect: { timeout: 60_000 },
        use: {
            viewport: { width: 390, height: 844 },
            hasTouch: true,
            actionTimeout: 60_000,
            launchOptions: { executablePath: findChromium() },
        },
        webServer: {
            command: ['npx tsx server.ts', ...exportFlags].join(' '),
            cwd: __dirname,
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
            // Playwright stores the named group in the environment variable that `baseURL` defaults to.
            wait: { stdout: /Serving (?<playwright_test_base_url>http:\S+:\d+)\// },
            timeout: 900_000,
        },
    };
}
