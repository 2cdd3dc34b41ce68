import { expect, type Page } from '@playwright/test';
import { getButton, getDialog, getTakeGraph } from '../support/locators';
import { markTakeUnfinished, stallJobs } from './faults';
import { type PageAction, type ScreenState, waitForText } from './screenState';

const WARMUP = { url: '/take/sample-scale-warmup', samples: 'basic' };

async function waitForGraph(page: Page): Promise<void> {
    await getTakeGraph(page).getByTestId('graph-tile').first().waitFor();
}

async function zoomIn(page: Page): Promise<void> {
    for (const expectedSpan of ['24 s', '12 s', '6 s']) {
        await getButton(page, 'Zoom in').tap();
        await expect(page.getByTestId('zoom-span')).toHaveText(expectedSpan);
    }
}

async function startPlayback(page: Page): Promise<void> {
    await zoomIn(page);
    await getButton(page, 'Playback').tap();
    await expect(page.getByTestId('playback-clock')).not.toHaveText(/^0:00/);
}

function retuneUntilText(text: string | RegExp): PageAction {
    return async (page) => {
        await waitForGraph(page);
        await getButton(page, 'Retune').tap();
        await page.getByText(text).waitFor();
    };
}

const RETUNE_PROGRESS_PATTERN = /Retuning… [1-9]/;

export const TAKE_STATES: Record<string, ScreenState> = {
    'analysis-loading': {
        ...WARMUP,
        beforeLoad: async (page) => {
            await markTakeUnfinished(page, 'sample-scale-warmup');
            await stallJobs(page, /^/);
        },
        afterLoad: waitForText('Opening the take…'),
    },
    'analysis-whole-take': { ...WARMUP, afterLoad: waitForGraph },
    'analysis-zoomed': { ...WARMUP, afterLoad: zoomIn },
    'analysis-point-selected': {
        ...WARMUP,
        afterLoad: async (page) => {
            await zoomIn(page);
            await getTakeGraph(page).tap();
            await page.getByTestId('point-tooltip').waitFor();
        },
    },
    'analysis-note-highlighted': { ...WARMUP, url: `${WARMUP.url}?pitchClass=4`, afterLoad: waitForText(/^E · 1 of/) },
    'analysis-playing': { ...WARMUP, afterLoad: startPlayback },
    'analysis-paused': {
        ...WARMUP,
        afterLoad: async (page) => {
            await startPlayback(page);
            await getButton(page, 'Pause Playback').tap();
        },
    },
    'analysis-retuning': {
        ...WARMUP,
        beforeLoad: (page) => stallJobs(page, RETUNE_PROGRESS_PATTERN),
        afterLoad: retuneUntilText(RETUNE_PROGRESS_PATTERN),
    },
    'analysis-retune-unavailable': {
        ...WARMUP,
        url: `${WARMUP.url}?freeMegabytes=1`,
        afterLoad: retuneUntilText('Retune unavailable for this take'),
    },
    'analysis-regraded': {
        ...WARMUP,
        afterLoad: async (page) => {
            await getButton(page, /^Temperament, /).tap();
            await page.getByRole('radio', { name: /^Just/ }).tap();
            await getButton(getDialog(page), 'Done').tap();
            await getButton(page, /^Reset/).waitFor();
        },
    },
    'analysis-no-pitch': { url: '/take/sample-silent', samples: 'edge', afterLoad: waitForGraph },
    'analysis-short-take': { url: '/take/sample-short', samples: 'edge', afterLoad: waitForGraph },
    'analysis-long-name': { url: '/take/sample-long-name', samples: 'edge', afterLoad: waitForGraph },
    'analysis-audio-missing': { url: '/take/sample-missing-audio', samples: 'damaged', afterLoad: waitForGraph },
    'analysis-not-found': { url: '/take/unknown', afterLoad: waitForText('Take not found') },

    'histogram-bars': { ...WARMUP, url: `${WARMUP.url}/histogram`, afterLoad: waitForText('By note') },
    'histogram-one-note': { url: '/take/sample-single-note/histogram', samples: 'basic', afterLoad: waitForText('By note') },
    'histogram-twelve-notes': { url: '/take/sample-chromatic/histogram', samples: 'basic', afterLoad: waitForText('By note') },
    'histogram-no-pitch': { url: '/take/sample-silent/histogram', samples: 'edge', afterLoad: waitForText('No pitched sound') },
};
