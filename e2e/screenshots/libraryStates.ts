import type { Page } from '@playwright/test';
import { getButton, getDialog, getTakeRow } from '../support/locators';
import { swipeElement } from '../support/touch';
import { emulateKeyboard, type ScreenState, waitForText } from './screenState';

const LIBRARY = { url: '/library', samples: 'basic' };
const TOO_LONG_NAME = 'Scale warmup before the audition, second attempt, with the new reed';

async function swipeRow(page: Page): Promise<void> {
    await swipeElement(getTakeRow(page, 'Scale warmup'), 'LEFT');
    await getButton(page, 'Rename').waitFor();
}

async function typeName(page: Page, name: string): Promise<void> {
    await swipeRow(page);
    await getButton(page, 'Rename').tap();
    await getDialog(page).getByRole('textbox').fill(name);
}

export const LIBRARY_STATES: Record<string, ScreenState> = {
    'library-empty': { url: '/library', afterLoad: waitForText('No takes yet') },
    'library-list': { ...LIBRARY, afterLoad: waitForText('Scale warmup') },
    'library-long-name': { url: '/library', samples: 'edge', afterLoad: waitForText('Arpeggios') },
    'library-swiped-row': { ...LIBRARY, afterLoad: swipeRow },
    'library-row-menu': {
        ...LIBRARY,
        afterLoad: async (page) => {
            await getButton(page, 'Actions for Scale warmup').tap();
            await page.getByRole('menuitem', { name: 'Rename' }).waitFor();
        },
    },
    'library-rename-valid': { ...LIBRARY, afterLoad: (page) => typeName(page, 'C major, slowly') },
    'library-rename-empty': { ...LIBRARY, afterLoad: (page) => typeName(page, '') },
    'library-rename-too-long': { ...LIBRARY, afterLoad: (page) => typeName(page, TOO_LONG_NAME) },
    'library-rename-keyboard': {
        ...LIBRARY,
        afterLoad: async (page) => {
            await typeName(page, TOO_LONG_NAME);
            await emulateKeyboard(page);
        },
    },
    'library-delete-confirmation': {
        ...LIBRARY,
        afterLoad: async (page) => {
            await swipeRow(page);
            await getButton(page, 'Delete').tap();
            await getDialog(page).waitFor();
        },
    },
    'library-recovered-and-corrupt': { url: '/library', samples: 'damaged', afterLoad: waitForText('could not be recovered') },

    'progress-empty': { url: '/progress', afterLoad: waitForText('No progress to show yet') },
    'progress-one-day': { url: '/progress', samples: 'edge', afterLoad: (page) => getButton(page, /^C4, /).waitFor() },
    'progress-many-days': { url: '/progress', samples: 'month', afterLoad: (page) => getButton(page, /^C4, /).waitFor() },
};
