import path from 'node:path';
import { type Browser, type BrowserContext, type Page, test } from '@playwright/test';
import { THEME_IDS } from '../../src/storage/settings';
import { SETTINGS_KEY } from '../../src/storage/settingsRepository';
import { getTab } from '../support/locators';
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

/** The files of `samples` are in the context's IndexedDB, and `storedItems` is a copy of its take records. */
interface SampleStorage {
    context: BrowserContext;
    storedItems: Record<string, string>;
}

const storageBySamples = new Map<string, SampleStorage>();

async function createSampleStorage(browser: Browser, samples: string): Promise<SampleStorage> {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto(`/library?samples=${samples}`);
    await getTab(page, 'Library').waitFor({ timeout: 0 });
    const storedItems = await page.evaluate(() => ({ ...localStorage }));
    await page.close();
    return { context, storedItems };
}

async function storeItemsOnLoad(page: Page, items: Record<string, string>): Promise<void> {
    await page.addInitScript((storedItems) => Object.assign(localStorage, storedItems), items);
}

/** Each worker synthesises `samples` once. Every page starts from the original take records. */
async function openSamplePage(browser: Browser, samples: string): Promise<Page> {
    const storage = storageBySamples.get(samples) ?? (await createSampleStorage(browser, samples));
    storageBySamples.set(samples, storage);
    const page = await storage.context.newPage();
    await storeItemsOnLoad(page, storage.storedItems);
    return page;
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

// The state is the outer loop, so that a worker's consecutive tests need the same samples.
for (const [stateName, state] of Object.entries(STATES)) {
    for (const { width, height, insets, themes } of DEVICES) {
        for (const theme of themes) {
            const imageName = `${width}x${height}-${theme}/${stateName}`;

            test(imageName, async ({ browser }) => {
                const page = state.samples ? await openSamplePage(browser, state.samples) : await browser.newPage();
                await page.setViewportSize({ width, height });
                const session = await page.context().newCDPSession(page);
                await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
                await storeItemsOnLoad(page, { [SETTINGS_KEY]: JSON.stringify({ ...state.settings, theme }) });

                await state.beforeLoad?.(page);
                await page.goto(`${state.url}${state.url.includes('?') ? '&' : '?'}panel=hidden`);
                await state.afterLoad(page);
                if (!state.isClockPaused) await waitForAnimations(page);

                await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`) });
                await page.close();
            });
        }
    }
}
