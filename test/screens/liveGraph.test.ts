import { screen } from 'expo-router/testing-library';
import { panGraph, pinchGraph, pressButton } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getLaneY, listVisibleTicks } from '../app/queries';
import { createTone } from '../signals';

const LARGE_BUFFER_SIZE = 4410;

/** Plays 5.2 s at the 2 s zoom, then drags about 2 s back. */
async function launchScrolledBack(url) {
    const app = await launchApp({ url, settings: { defaultZoomSec: 2 } });
    await app.playSamples(createTone(440, 5.2), LARGE_BUFFER_SIZE);
    await panGraph(300);
    return app;
}

it('centres the lanes on the note that is played', async () => {
    const app = await launchApp({ settings: { showVolume: false } });

    await app.playSamples(createTone(130.81, 1));

    expect([51, 48, 45].map(getLaneY)).toEqual([expect.closeTo(0, 0), expect.closeTo(149, 0), expect.closeTo(298, 0)]);
});

it('scrolls back through history in Standby', async () => {
    await launchScrolledBack('/');

    expect(listVisibleTicks()).toEqual(['−4s', '−3s']);
});

it('holds its position while the recording continues', async () => {
    const app = await launchScrolledBack('/record');
    const scrolledTicks = listVisibleTicks();

    await app.playSamples(createTone(440, 2.5), LARGE_BUFFER_SIZE);

    expect(listVisibleTicks()).toEqual(scrolledTicks);
});

it('returns to live 3 s after the last touch', async () => {
    const app = await launchScrolledBack('/');

    await app.playSamples(createTone(440, 4), LARGE_BUFFER_SIZE);

    expect(listVisibleTicks()).toContain('now');
    expect(screen.queryByText('Back to live')).toBeNull();
});

it('returns at once on "Back to live"', async () => {
    const app = await launchScrolledBack('/');

    await pressButton('Back to live');
    await app.playSamples(createTone(440, 1));

    expect(listVisibleTicks()).toContain('now');
});

it.each([
    [2, 3],
    [10, 2],
    [0.1, 30],
])('changes the zoom setting on a pinch by %d to %d s', async (scale, expectedZoomSec) => {
    const app = await launchApp();

    await pinchGraph(scale);

    expect(app.getSettings().defaultZoomSec).toBe(expectedZoomSec);
});
