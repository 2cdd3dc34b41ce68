import { screen } from 'expo-router/testing-library';
import { getControl, pinchGraph, pressButton, pressControl, triggerEvent } from '../app/interactions';
import { getReadoutLabel, listVisibleTicks } from '../app/queries';
import { launchWithTake } from '../app/takes';
import { setAppState } from '../fakes/fakeAppState';
import { createTone } from '../signals';

const EIGHT_SECONDS = createTone(440, 8);

async function launchPlaying() {
    const app = await launchWithTake(EIGHT_SECONDS);
    await pressButton('Playback');
    return { ...app, player: app.services.audioPlayer };
}

it('plays the recorded file', async () => {
    const { player, services, take } = await launchPlaying();

    expect(player.getUri()).toBe(services.fileStorage.documents.getFileUri(take.audioUri));
});

it('continues from where it was paused', async () => {
    const { player, advancePlayback } = await launchPlaying();
    await advancePlayback(1500);

    await pressButton('Pause Playback');
    expect(player.isPlaying()).toBe(false);
    await pressButton('Playback');

    expect(player.getPositionMs()).toBeCloseTo(1500, -2);
});

it('scrolls the graph with the playhead', async () => {
    const app = await launchPlaying();
    await pinchGraph(4, 0);

    await app.advancePlayback(3700);

    expect(listVisibleTicks()).toEqual(['0:03', '0:04']);
});

it('stays where a pinch puts the view', async () => {
    const app = await launchPlaying();

    await pinchGraph(4, 1);
    await app.advancePlayback(500);

    expect(listVisibleTicks()).toEqual(['0:06', '0:07']);
});

it('goes back to the start', async () => {
    const { player, advancePlayback } = await launchPlaying();
    await advancePlayback(500);

    await pressButton('Back to start');

    expect(player.getPositionMs()).toBe(0);
});

it('starts again from the beginning after the end', async () => {
    const { player, advancePlayback } = await launchPlaying();
    await advancePlayback(500);
    await triggerEvent(() => player.emitEvent({ type: 'FINISHED' }));

    await pressButton('Playback');

    expect(player.getPositionMs()).toBe(0);
});

it('repeats the range in view', async () => {
    const { player } = await launchPlaying();
    await pinchGraph(4, 0.5);
    await pressControl('switch', 'Loop the range in view');

    await triggerEvent(() => player.emitEvent({ type: 'POSITION', positionMs: 5010 }));

    expect(player.getPositionMs()).toBe(3000);
});

it.each([
    ['leaving the screen', () => pressButton('Back')],
    ['opening the histogram', () => pressButton('Histogram')],
    ['going to the background', () => triggerEvent(() => setAppState('background'))],
])('releases the player on %s', async (_cause, emitCause) => {
    const { player } = await launchPlaying();

    await emitCause();

    expect(player.getUri()).toBeNull();
});

it('offers Playback again after an interruption', async () => {
    const { player } = await launchPlaying();

    await triggerEvent(() => player.emitEvent({ type: 'INTERRUPTED' }));

    expect(getControl('button', 'Playback')).toHaveAccessibleName('Playback');
});

it('reports a file that does not play', async () => {
    const { services } = await launchWithTake(createTone(440, 0.5));
    jest.spyOn(services.audioPlayer, 'play').mockRejectedValue(new Error('Cannot load the file'));

    await pressButton('Playback');

    expect(screen.getByText('This take could not be played. Try again.')).toBeOnTheScreen();
});

it('leaves the tuner working afterwards', async () => {
    const app = await launchPlaying();

    await pressButton('Back');
    await app.playSamples(createTone(220, 0.3));

    expect(getReadoutLabel()).toBe('A3, pure');
});
