import { screen } from 'expo-router/testing-library';
import { advanceTime, openTab, pressButton, pressControl, triggerEvent } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getReadoutCents, getReadoutLabel } from '../app/queries';
import { setAppState } from '../fakes/fakeAppState';
import { createFakeServices } from '../fakes/fakeServices';
import { createBrownNoise, createSilence, createTone, shiftFrequency } from '../signals';

/** Returns each distinct note name, or "Listening…", that the readout shows after a buffer of `samples`. */
async function collectNoteNames(app, samples) {
    const names = new Set();
    for (let offset = 0; offset < samples.length; offset += 1024) {
        await app.playSamples(samples.subarray(offset, offset + 1024));
        names.add(getReadoutLabel().split(',')[0]);
    }
    return [...names];
}

describe('readout', () => {
    it('returns to "Listening…" after a note', async () => {
        const app = await launchApp();
        await app.playSamples(createTone(440, 0.3));

        await app.playSamples(createSilence(0.5));

        expect(screen.getByText('Listening…')).toBeOnTheScreen();
    });

    it.each([
        ['B♭1', 58.27],
        ['G3', 196],
        ['A5', 880],
    ])('shows %s within 100 ms of its first sample', async (expectedName, frequencyHz) => {
        const app = await launchApp();
        await app.playSamples(createTone(440, 0.5, { vibratoCents: 15 }));

        await app.playSamples(createTone(frequencyHz, 0.1, { harmonics: [1, 0.5, 0.3] }));

        expect(getReadoutLabel()).toMatch(`${expectedName}, `);
    });

    it('shows the tempered target frequency', async () => {
        const app = await launchApp({ settings: { temperament: 'JUST' } });

        await app.playSamples(createTone(440, 0.3));

        expect(screen.getByText('Hz · target 436.0')).toBeOnTheScreen();
    });

    it('marks a deviation beyond 50 cents as off scale', async () => {
        const app = await launchApp({ settings: { scale: 'MAJ_TRIAD' } });

        await app.playSamples(createTone(440, 0.3));

        expect(screen.getByTestId('off-scale-marker')).toBeOnTheScreen();
    });

    it('shows no note for brown noise at -35 dBFS', async () => {
        expect(await collectNoteNames(await launchApp(), createBrownNoise(4, -35))).toEqual(['Listening…']);
    });

    it('keeps the note name while A4 wavers from +48 to +52 cents with a 30 ms dropout', async () => {
        const app = await launchApp();
        await app.playSamples(createTone(shiftFrequency(440, 48), 0.2));
        const wavering = createTone(shiftFrequency(440, 50), 2, { vibratoCents: 2, vibratoHz: 1 }).fill(0, 55_000, 56_323);

        expect(await collectNoteNames(app, wavering)).toEqual(['A4']);
    });

    it.each([
        ['LOW', -45, 'Listening…'],
        ['NORMAL', -45, 'A4, pure'],
        ['NORMAL', -55, 'Listening…'],
        ['HIGH', -55, 'A4, pure'],
    ])('at %s sensitivity reads a tone of %d dBFS as "%s"', async (sensitivity, levelDb, expectedLabel) => {
        const app = await launchApp({ settings: { sensitivity } });

        await app.playSamples(createTone(440, 0.3, { amplitude: Math.SQRT2 * 10 ** (levelDb / 20) }));

        expect(getReadoutLabel()).toBe(expectedLabel);
    });
});

describe('A at 415 in meantone on C', () => {
    const settings = { aRefHz: 415, temperament: 'MEANTONE_QC' };

    it('reads 415 Hz as +10.3 cents', async () => {
        const app = await launchApp({ settings });

        await app.playSamples(createTone(415, 0.3));

        expect(getReadoutCents()).toBeCloseTo(10.3, 0);
    });

    it('reads 415 Hz as 0 cents with "Keep A at the reference"', async () => {
        const app = await launchApp({ settings });
        await pressButton('Temperament, Meantone');
        await pressControl('switch', 'Keep A at the reference');
        await pressButton('Done');

        await app.playSamples(createTone(415, 0.3));

        expect(getReadoutCents()).toBeCloseTo(0, 0);
    });
});

describe('microphone', () => {
    it('explains itself on the first run, before the system prompt', async () => {
        const services = createFakeServices();
        services.microphonePermission.setStatus('UNDETERMINED');
        await launchApp({ services });
        expect(await services.microphonePermission.getStatus()).toBe('UNDETERMINED');

        await pressButton('Continue');

        expect(getReadoutLabel()).toBe('Listening…');
    });

    it('starts on return from granting access in the system settings', async () => {
        const services = createFakeServices();
        services.microphonePermission.setStatus('DENIED');
        await launchApp({ services });

        await triggerEvent(() => setAppState('background'));
        services.microphonePermission.setStatus('GRANTED');
        await triggerEvent(() => setAppState('active'));

        expect(getReadoutLabel()).toBe('Listening…');
    });

    it.each(['/', '/record'])('is reported missing on %s', async (url) => {
        const services = createFakeServices();
        services.audioSource.setStartResult('NO_DEVICE');

        await launchApp({ url, services });

        expect(screen.getByText('No microphone available')).toBeOnTheScreen();
    });

    it('starts on "Try again" after a failure', async () => {
        const services = createFakeServices();
        services.audioSource.setStartResult('FAILED');
        await launchApp({ services });
        services.audioSource.setStartResult('STARTED');

        await pressButton('Try again');

        expect(getReadoutLabel()).toBe('Listening…');
    });

    it('closes on another tab', async () => {
        const { services } = await launchApp();

        await openTab('Library');
        await advanceTime(500);

        expect(services.audioSource.isRunning()).toBe(false);
    });
});
