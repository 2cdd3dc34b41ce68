import { screen } from 'expo-router/testing-library';
import { AUDIO_DIRECTORY } from '../../src/storage/takePaths';
import { advanceTime, openTab, pressButton, pressControl } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { createFakeServices } from '../fakes/fakeServices';
import { createSilence, createTone } from '../signals';

it('acceptance check 6, silence timeout: recording stops 3 s after the last sound and Analysis opens', async () => {
    const app = await launchApp({ url: '/settings' });
    await pressButton('Decrease Silence length');
    await pressButton('Decrease Silence length');
    await openTab('Tuner');
    await pressButton('Record');

    await app.playSamples(createTone(440, 1));
    await app.playSamples(createSilence(4));
    await advanceTime();

    const [take] = app.getTakes();
    expect(Math.abs(take.durationMs - 4000)).toBeLessThan(100);
    expect(screen).toHavePathname(`/take/${take.id}`);
});

it('acceptance check 10, permission denied: Record is blocked with a settings button, and nothing is saved', async () => {
    const services = createFakeServices();
    services.microphonePermission.setStatus('DENIED');
    const openSystemSettings = jest.spyOn(services.microphonePermission, 'openSystemSettings');
    const app = await launchApp({ services });

    await pressButton('Record');
    await pressButton('Open settings');

    expect(screen).toHavePathname('/record');
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
    expect(app.getTakes()).toEqual([]);
    expect(services.fileStorage.documents.listFileNames(AUDIO_DIRECTORY)).toEqual([]);
});

describe('acceptance check 11, volume graph toggle', () => {
    async function countStripsInRecordAndAnalysis(app) {
        await pressButton('Record');
        await app.playSamples(createTone(440, 0.3));
        const recordCount = screen.queryAllByTestId('volume-strip').length;
        await pressButton('Stop');
        return [recordCount, screen.queryAllByTestId('volume-strip').length];
    }

    it('shows the strip in Record and Analysis by default', async () => {
        expect(await countStripsInRecordAndAnalysis(await launchApp())).toEqual([1, 1]);
    });

    it('hides the strip in both when it is turned off', async () => {
        const app = await launchApp({ url: '/settings' });
        await pressControl('switch', 'Volume graph');
        await openTab('Tuner');

        expect(await countStripsInRecordAndAnalysis(app)).toEqual([0, 0]);
    });
});
