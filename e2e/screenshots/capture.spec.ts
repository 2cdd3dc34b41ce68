import path from 'node:path';
import { type Browser, type CDPSession, type Page, test } from '@playwright/test';
import { THEME_IDS } from '../../src/storage/settings';
import { SETTINGS_KEY } from '../../src/storage/settingsRepository';
import { getDevToolsSession } from '../support/devToolsSession';
import { APP_STATES } from './appStates';
import { LIBRARY_STATES } from './libraryStates';
import { LIVE_STATES } from './liveStates';
import { TAKE_STATES } from './takeStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const STATES = { ...LIVE_STATES, ...LIBRARY_STATES, ...TAKE_STATES, ...APP_STATES };
const DEVICES = [
    { width: 390, height: 844, insets: { top: 47, bottom: 34 }, themes: THEME_IDS },
    { width: 320, height: 568, insets: { top: 20 }, themes: ['T1', 'T2'] },
    { width: 1024, height: 768, insets: {}, themes: ['T1', 'T2'] },
    { width: 768, height: 1024, insets: {}, themes: ['T1'] },
];

interface BrowserTab {
    page: Page;
    session: CDPSession;
    /** The samples' take records, which each state starts from. Their files are in IndexedDB. */
    initialItems: Record<string, string>;
}

const sharedTabsBySamples = new Map<string | undefined, BrowserTab>();

async function openTab(browser: Browser, samples?: string): Promise<BrowserTab> {
    const page = await browser.newPage();
    await page.goto(samples ? `/library?samples=${samples}` : '/library');
    await page.getByRole('tablist').waitFor({ timeout: 0 });
    const session = await getDevToolsSession(page);
    return { page, session, initialItems: await page.evaluate(() => ({ ...localStorage })) };
}

/** A reused tab neither synthesises its samples nor compiles the bundle again. */
async function getSharedTab(browser: Browser, samples?: string): Promise<BrowserTab> {
    const tab = sharedTabsBySamples.get(samples) ?? (await openTab(browser, samples));
    sharedTabsBySamples.set(samples, tab);
    return tab;
}

/** Returns when the DOM has not changed for 6 display frames, or after 40 frames of an endless animation. */
async function waitForAnimations(page: Page): Promise<void> {
    await page.evaluate(async () => {
        let idleFrameCount = 0;
        new MutationObserver(() => (idleFrameCount = 0)).observe(document, { subtree: true, childList: true, attributes: true });
        for (let frameCount = 0; frameCount < 40 && idleFrameCount < 6; frameCount++, idleFrameCount++) {
            await new Promise(requestAnimationFrame);
        }
    });
}

for (const [stateName, state] of Object.entries(STATES)) {
    for (const { width, height, insets, themes } of DEVICES) {
        for (const theme of themes) {
            const imageName = `${width}x${height}-${theme}/${stateName}`;

            test(imageName, async ({ browser }) => {
                const { page, session, initialItems } = await (state.beforeLoad ? openTab : getSharedTab)(browser, state.samples);
                const items = { ...initialItems, [SETTINGS_KEY]: JSON.stringify({ ...state.settings, theme }) };
                await page.evaluate((storedItems) => void Object.assign(localStorage, storedItems), items);
                await page.setViewportSize({ width, height });
                await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

                await state.beforeLoad?.(page);
                await page.goto(`${state.url}${state.url.includes('?') ? '&' : '?'}panel=hidden`);
                await state.afterLoad(page);
                if (!state.isClockPaused) await waitForAnimations(page);

                await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`) });
                if (state.beforeLoad) await page.close();
            });
        }
    }
}
