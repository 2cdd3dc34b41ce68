import type { Page } from '@playwright/test';
import type { Settings } from '../../src/storage/settings';

export type PageAction = (page: Page) => Promise<unknown>;

export interface ScreenState {
    /** A route, with any URL parameters of the dev entry. */
    url: string;
    /** Sample sets, separated by commas. States with the same value share their files, so they must leave them intact. */
    samples?: string;
    settings?: Partial<Settings>;
    /** The state's actions drive the page's timers and animations. */
    isClockPaused?: boolean;
    /** Installs a clock or a fault. The state then runs in a tab of its own. */
    beforeLoad?: PageAction;
    /** Returns when the state is on screen. */
    afterLoad: PageAction;
}

export function waitForText(text: string | RegExp): PageAction {
    return (page) => page.getByText(text).last().waitFor();
}

/** A browser shows no keyboard, so the viewport shrinks to the area above one. */
export async function emulateKeyboard(page: Page): Promise<void> {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: Math.round(height * 0.56) });
}
