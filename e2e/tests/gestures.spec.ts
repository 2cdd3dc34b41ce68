import { expect, type Page } from '@playwright/test';
import { getButton, getDialog, getTakeGraph, getTakeRow } from '../support/locators';
import { pinchElement, swipeElement } from '../support/touch';
import { expectPlayheadToPass, readPlayheadSec, test } from './fixtures';

async function openWholeTake(page: Page) {
    await page.goto('/take/sample-scale-warmup?samples=basic');
    await expect(page.getByTestId('zoom-span')).toHaveText('48 s');
}

async function readSpanSec(page: Page) {
    return parseFloat(await page.getByTestId('zoom-span').innerText());
}

test('spreading two fingers zooms the graph in', async ({ page }) => {
    await openWholeTake(page);

    await pinchElement(getTakeGraph(page), 4);

    await expect.poll(() => readSpanSec(page)).toBeLessThan(24);
    expect(await readSpanSec(page)).toBeGreaterThanOrEqual(12);
});

test('dragging the graph to the left shows a later time', async ({ page }) => {
    await openWholeTake(page);
    await getButton(page, 'Zoom in').tap();
    await expect(page.getByTestId('zoom-span')).toHaveText('24 s');

    await swipeElement(getTakeGraph(page), 'LEFT');

    // A tap moves the playhead to the centre of the view, which was at 12 s or less before the drag.
    expect(await readPlayheadSec(page)).toBe(0);
    await getTakeGraph(page).tap();
    await expectPlayheadToPass(page, 18);
});

test('swiping a row reveals its actions and does not open the take', async ({ page }) => {
    await page.goto('/library?samples=edge');

    await swipeElement(getTakeRow(page, 'False start'), 'LEFT');

    await getButton(page, 'Rename').tap();
    await expect(getDialog(page).getByRole('textbox')).toHaveValue('False start');
    await expect(page).toHaveURL(/\/library/);
});
