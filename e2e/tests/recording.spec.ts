import { expect } from '@playwright/test';
import { getButton, getTakeGraph, getTakeRow } from '../support/locators';
import { expectPlayheadToPass, startRecording, test } from './fixtures';

test('a reload during a recording recovers the take', async ({ page }) => {
    await page.goto('/?source=tone');
    await startRecording(page, 3);

    // Like a crash, the reload must give no warning: the app saves the take on `visibilitychange`.
    await page.evaluate(() => window.addEventListener('visibilitychange', (event) => event.stopPropagation(), { capture: true }));
    await page.goto('/library');

    await expect(getTakeRow(page, 'Take 1')).toContainText('Recovered');
    await getTakeRow(page, 'Take 1').tap();
    await expect(getTakeGraph(page)).toHaveAccessibleName(/100% pure/);
    await getButton(page, 'Playback').tap();
    await expectPlayheadToPass(page, 0.5);
});

for (const { control, expectedCause } of [
    { control: 'Phone call', expectedCause: 'for a call or another app' },
    { control: 'Low storage', expectedCause: 'because the phone is almost full' },
    { control: 'Lost microphone', expectedCause: 'because the microphone was lost' },
]) {
    test(`"${control}" during a recording saves the take`, async ({ page }) => {
        await page.goto('/library?source=tone');
        await getButton(page, 'Dev controls').tap();
        await startRecording(page, 1);

        await page.getByRole('switch', { name: control }).tap();

        await expect(page.getByText(`Recording stopped ${expectedCause}. Your take is saved.`)).toBeVisible();
        await getButton(page, 'Back').tap();
        await expect(getTakeRow(page, 'Take 1')).toHaveAccessibleName(/100% pure/);
    });
}

for (const { source, expectedTitle, expectedAction } of [
    { source: 'denied', expectedTitle: 'Microphone access is off', expectedAction: 'Open settings' },
    { source: 'no-device', expectedTitle: 'No microphone available', expectedAction: 'Try again' },
]) {
    test(`source=${source} blocks Record and saves nothing`, async ({ page }) => {
        await page.goto(`/library?source=${source}`);

        await getButton(page, 'Record').tap();

        await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
        await expect(getButton(page, expectedAction)).toBeVisible();
        await getButton(page, 'Back').tap();
        await expect(page.getByText('No takes yet — press Record')).toBeVisible();
    });
}
