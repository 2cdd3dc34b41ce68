import { test as baseTest, expect, type Page } from '@playwright/test';
import { getButton, readClockSec } from '../support/locators';

/** Fails on any console error or uncaught exception. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const errorMessages: string[] = [];
        page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
        page.on('console', (message) => {
            if (message.type() === 'error') errorMessages.push(message.text());
        });
        // A development-mode bundle connects to Metro, which is not running.
        await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

        await runTest(page);

        expect(errorMessages, 'console errors and uncaught exceptions').toEqual([]);
    },
});

/** Presses Record, and returns while the recording is running and holds at least `minimumSec` of audio. */
export async function startRecording(page: Page, minimumSec: number): Promise<void> {
    await getButton(page, 'Record').tap();
    await expect.poll(() => readClockSec(page.getByRole('timer'))).toBeGreaterThanOrEqual(minimumSec);
}

export function readPlayheadSec(page: Page): Promise<number> {
    return readClockSec(page.getByTestId('playback-clock'));
}

export async function expectPlayheadToPass(page: Page, positionSec: number): Promise<void> {
    await expect.poll(() => readPlayheadSec(page)).toBeGreaterThan(positionSec);
}
