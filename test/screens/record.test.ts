import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { advanceTime, getControl, pressButton, triggerEvent } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getReadoutLabel } from '../app/queries';
import { setAppState } from '../fakes/fakeAppState';
import { createSilence, createTone } from '../signals';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

async function recordOneSecond() {
    const app = await launchApp();
    await pressButton('Record');
    await app.playSamples(createTone(440, 1), 4410);
    return app;
}

it.each([
    ['elapsed time', '0:01'],
    ['name', 'Take 1'],
    ['pure percentage', '100% pure'],
])('shows the %s in the header', async (_item, expectedText) => {
    const app = await recordOneSecond();

    await app.playSamples(createTone(440, 0.2));

    expect(within(screen.getByTestId('header')).getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
    jest.clearAllMocks();
    await launchApp({ url: '/library' });

    await pressButton('Record');

    expect(activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length).toBe(1);
});

it('continues on the stream of the tuner', async () => {
    const { services } = await launchApp();
    const stop = jest.spyOn(services.audioSource, 'stop');

    await pressButton('Record');
    await advanceTime(500);

    expect(stop).not.toHaveBeenCalled();
});

it('saves "Take 1" on Stop', async () => {
    const app = await recordOneSecond();

    await pressButton('Stop');

    expect(app.getTakes()).toMatchObject([{ name: 'Take 1', status: 'SAVED', durationMs: 1000, purePct: 100 }]);
});

it('opens the graph of the take on Stop', async () => {
    await recordOneSecond();

    await pressButton('Stop');

    expect(screen.getByLabelText('Pitch graph of Take 1: 0% flat, 100% pure, 0% sharp')).toBeOnTheScreen();
});

it('gives one take for a double tap on Record and on Stop', async () => {
    const app = await launchApp();
    const tapTwice = (button) => triggerEvent(() => [button, button].forEach((target) => fireEvent.press(target)));

    await tapTwice(getControl('button', 'Record'));
    await app.playSamples(createTone(440, 0.3));
    await tapTwice(getControl('button', 'Stop'));
    await pressButton('Back');

    expect(app.getTakes()).toHaveLength(1);
    expect(screen).toHavePathname('/');
});

it('counts down the last seconds of silence', async () => {
    const app = await recordOneSecond();

    await app.playSamples(createSilence(3.5), 4410);

    expect(screen.getByText('Silence · stops in 2 s')).toBeOnTheScreen();
});

it('counts down a silence timeout of 1 s', async () => {
    const app = await launchApp({ url: '/record', settings: { timeoutSec: 1 } });

    await app.playSamples(createSilence(0.6), 4410);

    expect(screen.getByText('Silence · stops in 1 s')).toBeOnTheScreen();
});

it('refuses to record with less than 50 MB free', async () => {
    const app = await launchApp();
    app.services.fileStorage.setFreeBytes(49_000_000);

    await pressButton('Record');

    expect(screen.getByText('Not enough space to record')).toBeOnTheScreen();
});

it.each([
    ['for a call or another app', (app) => app.services.audioSource.emitInterruption('BEGAN')],
    ['when you left Centline', () => setAppState('background')],
    ['because the microphone changed', (app) => app.services.audioSource.emitInterruption('INPUT_CHANGED')],
    ['because the microphone was lost', (app) => app.services.audioSource.emitInterruption('STREAM_FAILED')],
])('says that the recording stopped %s', async (cause, emitCause) => {
    const app = await recordOneSecond();

    await triggerEvent(() => emitCause(app));

    expect(screen.getByText(`Recording stopped ${cause}. Your take is saved.`)).toBeOnTheScreen();
    expect(app.getTakes()).toMatchObject([{ status: 'SAVED', durationMs: 1000, purePct: 100 }]);
});

it("saves the take and opens it on Android's Back", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await recordOneSecond();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await triggerEvent(handleBackPress);

    expect(screen).toHavePathname(`/take/${app.getTakes()[0].id}`);
});

it.each([
    ['is closed', () => router.back()],
    ['is covered by a link', () => router.push('/take/other')],
])('saves the take when the screen %s', async (_cause, navigate) => {
    const app = await recordOneSecond();

    await triggerEvent(navigate);

    expect(app.getTakes()).toMatchObject([{ status: 'SAVED', durationMs: 1000 }]);
});

it('resumes the tuner afterwards', async () => {
    const app = await recordOneSecond();
    await triggerEvent(() => app.services.audioSource.emitInterruption('BEGAN'));

    await pressButton('Back');
    await app.playSamples(createTone(220, 0.3));

    expect(getReadoutLabel()).toBe('A3, pure');
});
