import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
    return scope.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
    return page.getByRole('tab', { name });
}

export function getDialog(page: Page): Locator {
    return page.getByTestId('dialog-surface');
}

/** `label` is what a screen reader says: "A4, pure" or "E4, 14 cents sharp". */
export function getReadout(page: Page, label: string | RegExp): Locator {
    return page.getByRole('img', { name: label, exact: true });
}

export function getTakeRow(page: Page, takeName: string): Locator {
    return getButton(page, new RegExp(`^${takeName}, `));
}

export function getTakeGraph(page: Page): Locator {
    return page.getByRole('img', { name: /^Pitch graph of / });
}

/** Reads a clock that shows "1:02" or "1:02.5". */
export async function readClockSec(clock: Locator): Promise<number> {
    const [minutes, seconds] = (await clock.innerText()).split(':').map(Number);
    return minutes * 60 + seconds;
}
