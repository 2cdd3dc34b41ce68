import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { encodeWav } from '../../src/storage/wav';
import { createTone, shiftFrequency } from '../../test/signals';
import { getButton, getReadout, getTakeGraph } from '../support/locators';
import { test as baseTest, startRecording } from './fixtures';

const D4_HZ = 293.66;

/** Chromium's fake microphone loops a D4 that is 20 cents sharp. */
const test = baseTest.extend({
    launchOptions: async ({ launchOptions }, runTests, { project, workerIndex }) => {
        const wavPath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
        mkdirSync(project.outputDir, { recursive: true });
        writeFileSync(wavPath, encodeWav(createTone(shiftFrequency(D4_HZ, 20), 30, { harmonics: [1, 0.5, 0.3] })));
        const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${wavPath}`];
        await runTests({ ...launchOptions, args });
    },
});

test.use({ permissions: ['microphone'] });

test('the tuner reads a WAV file played through the microphone', async ({ page }) => {
    await page.goto('/?source=microphone');

    await expect(getReadout(page, 'D4, 20 cents sharp')).toBeVisible();
});

test('a take recorded through the microphone reaches Analysis with its pitch', async ({ page }) => {
    await page.goto('/?source=microphone');
    await startRecording(page, 2);

    await getButton(page, 'Stop').tap();

    await expect(getTakeGraph(page)).toContainText('D4');
    await expect(getTakeGraph(page)).toContainText(/\+(18|19|20|21|22)/);
});
