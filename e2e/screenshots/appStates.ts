import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import appConfig from '../../app.config';
import { getButton, getDialog } from '../support/locators';
import { injectRenderError } from './faults';
import { emulateKeyboard, type ScreenState, waitForText } from './screenState';

async function openSelector(page: Page, label: string): Promise<void> {
    await getButton(page, new RegExp(`^${label}, `)).tap();
    await getDialog(page).waitFor();
}

async function submitInvalidReference(page: Page): Promise<void> {
    await openSelector(page, 'A reference');
    await getDialog(page).getByRole('textbox').fill('500');
    await getButton(page, 'Done').tap();
    await page.getByText('Enter a number from').waitFor();
    await emulateKeyboard(page);
}

async function scrollToSettingsEnd(page: Page): Promise<void> {
    await page.getByText('Centline works offline').evaluate((footer) => footer.scrollIntoView());
}

/** The splash screen is native, so this draws it from its configuration. */
async function drawSplashScreen(page: Page): Promise<void> {
    const { image, imageWidth, backgroundColor } = appConfig.plugins?.find(([name]) => name === 'expo-splash-screen')?.[1];
    const imageUrl = `data:image/png;base64,${readFileSync(path.resolve(__dirname, '../..', image), 'base64')}`;
    const background = `${backgroundColor} url(${imageUrl}) center / ${imageWidth}px no-repeat`;
    await page.setContent(`<div style="position: fixed; inset: 0; background: ${background}"></div>`);
}

export const APP_STATES: Record<string, ScreenState> = {
    'settings-list': { url: '/settings', afterLoad: waitForText('Pure tolerance') },
    'settings-list-end': { url: '/settings', afterLoad: scrollToSettingsEnd },
    'settings-instrument': { url: '/settings', afterLoad: (page) => openSelector(page, 'Instrument') },
    'settings-temperament': {
        url: '/settings',
        settings: { temperament: 'JUST' },
        afterLoad: (page) => openSelector(page, 'Temperament'),
    },
    'settings-key': { url: '/settings', afterLoad: (page) => openSelector(page, 'Key') },
    'settings-scale': { url: '/settings', afterLoad: (page) => openSelector(page, 'Scale') },
    'settings-reference': { url: '/settings', afterLoad: (page) => openSelector(page, 'A reference') },
    'settings-invalid-number': { url: '/settings', afterLoad: submitInvalidReference },
    'settings-no-microphone': { url: '/settings?source=no-device', afterLoad: scrollToSettingsEnd },

    'app-splash': { url: '/library', afterLoad: drawSplashScreen },
    'app-unknown-route': { url: '/unknown', afterLoad: waitForText('There is nothing here') },
    'app-error-boundary': { url: '/', beforeLoad: injectRenderError, afterLoad: waitForText('Something went wrong') },
};
