import type { CDPSession, Page } from '@playwright/test';

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** One session for each page: on a navigation, a second one would reset the first one's emulation. */
export async function getDevToolsSession(page: Page): Promise<CDPSession> {
    const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
    sessionsByPage.set(page, session);
    return session;
}
