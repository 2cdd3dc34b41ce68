import { screen } from 'expo-router/testing-library';
import { advanceTime, pressButton, pressControl } from '../app/interactions';
import { launchWithTake } from '../app/takes';
import { createCopyingPitchShifter } from '../fakes/copyingPitchShifter';
import { createFailingPitchShifter } from '../fakes/failingPitchShifter';
import { createFakeServices } from '../fakes/fakeServices';
import { createTone } from '../signals';

const THREE_SECONDS = createTone(435, 3);
const UNAVAILABLE_MESSAGE = 'Retune unavailable for this take';

/** Reports 64% and then nothing more. */
function createStalledPitchShifter() {
    return { render: (_take, _frames, { onProgress }) => new Promise(() => onProgress(0.64)) };
}

async function pressRetuneWith(createPitchShifter) {
    const services = createFakeServices();
    const pitchShifter = createPitchShifter(services.fileStorage);
    const render = jest.spyOn(pitchShifter, 'render');
    const app = await launchWithTake(THREE_SECONDS, { services, pitchShifter });
    await pressButton('Retune');
    return { ...app, render, player: services.audioPlayer };
}

it('continues in the original from the position of Retune', async () => {
    const { services, take, player, advancePlayback } = await pressRetuneWith(createCopyingPitchShifter);
    await advancePlayback(1000);

    await pressButton('Playback');

    expect(player.getUri()).toBe(services.fileStorage.documents.getFileUri(take.audioUri));
    expect(player.getPositionMs()).toBeCloseTo(1000, -2);
});

it('continues in the retuned file from the position of Playback', async () => {
    const { player, advancePlayback } = await pressRetuneWith(createCopyingPitchShifter);
    const retunedUri = player.getUri();
    await pressButton('Playback');
    await advancePlayback(1000);

    await pressButton('Retune');

    expect(player.getUri()).toBe(retunedUri);
    expect(player.getPositionMs()).toBeCloseTo(1000, -2);
});

describe('the retuned file', () => {
    it('is reused', async () => {
        const { render } = await pressRetuneWith(createCopyingPitchShifter);
        await pressButton('Pause Retune');

        await pressButton('Retune');

        expect(render).toHaveBeenCalledTimes(1);
    });

    it('stops playing when the tuning changes', async () => {
        const { player } = await pressRetuneWith(createCopyingPitchShifter);

        await pressControl('switch', 'Allow vibrato');

        expect(player.isPlaying()).toBe(false);
    });

    it('stops playing when the tuning changes under a highlighted note', async () => {
        const { player } = await pressRetuneWith(createCopyingPitchShifter);
        await pressButton('Histogram');
        await pressButton(/^A, /);
        await pressButton('Retune');

        await pressControl('switch', 'Allow vibrato');

        expect(player.isPlaying()).toBe(false);
    });

    it('is rendered again for a new tuning', async () => {
        const { render } = await pressRetuneWith(createCopyingPitchShifter);
        await pressButton('Scale, Chromatic');
        await pressControl('radio', 'Major triad');

        await pressButton('Retune');

        expect(render.mock.calls.map(([, frames]) => frames.tuning.settings.scale)).toEqual(['CHROMATIC', 'MAJ_TRIAD']);
    });
});

describe('a render in progress', () => {
    it('shows its percentage', async () => {
        await pressRetuneWith(createStalledPitchShifter);

        expect(screen.getByText('Retuning… 64%')).toBeOnTheScreen();
    });

    it.each(['Cancel', 'Back', 'Histogram'])('is aborted by %s, without an error', async (buttonName) => {
        const { render } = await pressRetuneWith(createStalledPitchShifter);

        await pressButton(buttonName);

        expect(render.mock.lastCall[2].signal.aborted).toBe(true);
        expect(screen.queryByText(UNAVAILABLE_MESSAGE, { includeHiddenElements: true })).toBeNull();
    });

    it('fails after 10 s without progress', async () => {
        await pressRetuneWith(createStalledPitchShifter);

        await advanceTime(11_000);

        expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    });
});

describe('a failed render', () => {
    it('says that Retune is unavailable', async () => {
        await pressRetuneWith(createFailingPitchShifter);

        expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    });

    it('leaves Playback working', async () => {
        const { player } = await pressRetuneWith(createFailingPitchShifter);

        await pressButton('Playback');

        expect(player.isPlaying()).toBe(true);
    });

    it('can be tried again', async () => {
        const { render, services } = await pressRetuneWith(createFailingPitchShifter);
        render.mockImplementation(createCopyingPitchShifter(services.fileStorage).render);

        await pressButton('Retune');

        expect(services.audioPlayer.isPlaying()).toBe(true);
        expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    });
});
