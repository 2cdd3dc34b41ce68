import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getReadout } from '../support/locators';
import { swipeElement } from '../support/touch';
import { type PageAction, type ScreenState, waitForText } from './screenState';

/** The synthesised sources drop a longer backlog. */
const CLOCK_JUMP_MS = 1900;
const ANIMATION_MS = 1200;

async function pauseClock(page: Page): Promise<void> {
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(Date.now());
    // Playwright's clock hides the navigation entry, which the dev entry reads.
    await page.addInitScript(`performance.getEntriesByType = () => [{ type: 'navigate' }]`);
}

async function runClockUntilVisible(element: Locator): Promise<void> {
    await expect(async () => {
        await element.page().clock.runFor(20);
        expect(await element.isVisible(), `${element} is visible`).toBe(true);
    }).toPass({ intervals: [10], timeout: 60_000 });
}

/** Jumps over most of `durationMs`, and runs the end frame by frame so that the needle and the graph settle. */
async function playAudio(page: Page, durationMs: number): Promise<void> {
    await runClockUntilVisible(page.getByTestId('pitch-graph').last());
    for (let remainingMs = durationMs - ANIMATION_MS; remainingMs > 0; remainingMs -= CLOCK_JUMP_MS) {
        await page.clock.fastForward(Math.min(remainingMs, CLOCK_JUMP_MS));
    }
    await page.clock.runFor(ANIMATION_MS);
}

/** The clock stays paused after `audioMs` of the source, so the state holds for the screenshot. */
function createLiveState(url: string, audioMs: number, afterAudio: PageAction): ScreenState {
    return {
        url,
        isClockPaused: true,
        beforeLoad: pauseClock,
        afterLoad: async (page) => {
            await playAudio(page, audioMs);
            await afterAudio(page);
        },
    };
}

function waitForReadout(label: string | RegExp): PageAction {
    return (page) => runClockUntilVisible(getReadout(page, label));
}

async function scrollBack(page: Page): Promise<void> {
    await swipeElement(page.getByRole('img', { name: /^Live graph/ }), 'RIGHT');
    await runClockUntilVisible(getButton(page, 'Back to live'));
    await page.clock.runFor(ANIMATION_MS);
}

export const LIVE_STATES: Record<string, ScreenState> = {
    'tuner-first-run': { url: '/?source=first-run', afterLoad: waitForText('Let Centline hear you play') },
    'tuner-listening': createLiveState('/?source=silence', 1000, waitForReadout('Listening…')),
    'tuner-flat': createLiveState('/', 16_500, waitForReadout(/^G4, .* flat$/)),
    'tuner-pure': createLiveState('/', 7000, waitForReadout('A4, pure')),
    'tuner-sharp': createLiveState('/', 19_000, waitForReadout(/^E4, .* sharp$/)),
    'tuner-off-scale': {
        ...createLiveState('/', 7000, waitForReadout(/^G4, \d{3} cents sharp$/)),
        settings: { temperament: 'WERCKMEISTER3', scale: 'MAJ_TRIAD' },
    },
    'tuner-denied': { url: '/?source=denied', afterLoad: waitForText('Microphone access is off') },
    'tuner-no-microphone': { url: '/?source=no-device', afterLoad: waitForText('No microphone available') },
    'tuner-busy': { url: '/?source=busy', afterLoad: waitForText('Try again') },

    'record-live': createLiveState('/record', 19_000, waitForReadout(/^E4, /)),
    'record-scrolled-back': createLiveState('/record', 19_000, scrollBack),
    'record-silence-countdown': createLiveState('/record?source=silence', 3000, waitForText(/^Silence · stops in/)),
    'record-nearing-limit': createLiveState('/record', 575_700, waitForText(/^10-minute limit/)),
    'record-denied': { url: '/record?source=denied', afterLoad: waitForText('Microphone access is off') },
    'record-no-microphone': { url: '/record?source=no-device', afterLoad: waitForText('No microphone available') },
    'record-low-storage': { url: '/record?freeMegabytes=10', afterLoad: waitForText('Not enough space to record') },
};
