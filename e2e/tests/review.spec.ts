import { expect } from '@playwright/test';
import { getButton, getDialog, getTab, getTakeGraph, getTakeRow } from '../support/locators';
import { expectPlayheadToPass, readPlayheadSec, startRecording, test } from './fixtures';

test('a take is recorded, reviewed, renamed, reloaded and deleted', async ({ page }) => {
    await test.step('record C4, D4 and a sharp E4', async () => {
        await page.goto('/library?source=scale');
        await startRecording(page, 5);
        await getButton(page, 'Stop').tap();
        await expect(getTakeGraph(page)).toHaveAccessibleName(/Take 1/);
    });

    await test.step('highlight E from the histogram', async () => {
        await getButton(page, 'Histogram').tap();
        await getButton(page, /^E, .* cents sharp on average$/).tap();
        await expect(page.getByText(/^E · 1 of \d+$/)).toBeVisible();
        await expect(page.getByTestId('note-highlight').first()).toBeVisible();
    });

    await test.step('play from the highlighted note', async () => {
        await expectPlayheadToPass(page, 2);
        const noteStartSec = await readPlayheadSec(page);
        await getButton(page, 'Playback').tap();
        await expectPlayheadToPass(page, noteStartSec + 1);
    });

    await test.step('rename', async () => {
        await getButton(page, 'Rename Take 1').tap();
        await page.getByRole('textbox', { name: 'Name' }).fill('Scale warmup');
        await getButton(page, 'Save').tap();
        await expect(getDialog(page)).toBeHidden();
    });

    await test.step('reload', async () => {
        await page.reload();
        await expect(getTakeGraph(page)).toHaveAccessibleName(/Scale warmup/);
        await getButton(page, 'Playback').tap();
        await expectPlayheadToPass(page, 1);
        await getButton(page, 'Back').tap();
        await getTab(page, 'Library').tap();
        await expect(getTakeRow(page, 'Scale warmup')).toBeVisible();
    });

    await test.step('delete', async () => {
        await getButton(page, 'Actions for Scale warmup').tap();
        await page.getByRole('menuitem', { name: 'Delete' }).tap();
        await getButton(getDialog(page), 'Delete').tap();
        await expect(page.getByText('No takes yet — press Record')).toBeVisible();
    });
});

test('Playback takes over from Retune at the same position', async ({ page }) => {
    await page.goto('/take/sample-scale-warmup?samples=basic');
    await getButton(page, 'Retune').tap();
    await expect(getButton(page, 'Pause Retune')).toBeVisible();
    await expectPlayheadToPass(page, 3);

    await getButton(page, 'Playback').tap();

    await expect(getButton(page, 'Pause Playback')).toBeVisible();
    await expect(getButton(page, 'Retune')).toBeVisible();
    const switchSec = await readPlayheadSec(page);
    expect(switchSec).toBeGreaterThanOrEqual(3);
    await expectPlayheadToPass(page, switchSec + 1);
});
