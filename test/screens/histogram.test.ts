import { screen } from 'expo-router/testing-library';
import { pressButton, pressControl } from '../app/interactions';
import { launchWithTake } from '../app/takes';
import { concatenateSamples, createSilence, createTone, shiftFrequency } from '../signals';

/** G3 15 cents flat, a pure A4, and G5 20 cents sharp, starting at 0, 1.2 and 2.4 s. */
const THREE_NOTES = concatenateSamples(
    ...[shiftFrequency(196, -15), 440, shiftFrequency(783.99, 20)].flatMap((frequencyHz) => [
        createTone(frequencyHz, 1),
        createSilence(0.2),
    ])
);

async function launchHistogram(samples = THREE_NOTES) {
    const app = await launchWithTake(samples);
    await pressButton('Histogram');
    return app;
}

function listBarNames() {
    return screen.getAllByHintText('Shows this note in the graph').map((bar) => bar.props.accessibilityLabel.split(',')[0]);
}

it('has one bar for each pitch class played', async () => {
    await launchHistogram();

    expect(listBarNames()).toEqual(['G', 'A']);
});

it('separates the octaves in its second view', async () => {
    await launchHistogram();

    await pressControl('radio', 'By octave');

    expect(listBarNames()).toEqual(['G3', 'A4', 'G5']);
});

it('lists the notes to work on, worst first', async () => {
    await launchHistogram();

    expect(screen.getAllByLabelText(/^Work on/).map((row) => row.props.accessibilityLabel)).toEqual([
        'Work on G5, 20 cents sharp on average',
        'Work on G3, 15 cents flat on average',
    ]);
});

it('says when there is no pitched sound', async () => {
    await launchHistogram(createSilence(1));

    expect(screen.getByText('No pitched sound detected')).toBeOnTheScreen();
});

describe('highlighting', () => {
    it('returns to Analysis with the segments of the tapped bar', async () => {
        const { take } = await launchHistogram();

        await pressButton(/^G, /);

        expect(screen).toHavePathname(`/take/${take.id}`);
        expect(screen.getByText('G · 1 of 2')).toBeOnTheScreen();
        expect(screen.queryAllByTestId('note-highlight')).not.toEqual([]);
    });

    it('does not stack a second Analysis screen', async () => {
        await launchHistogram();
        await pressButton(/^G, /);

        await pressButton('Back');

        expect(screen).toHavePathname('/');
    });

    it('moves the playhead to the next segment', async () => {
        await launchHistogram();
        await pressButton(/^G, /);

        await pressButton('Next G');

        expect(screen.getByTestId('playback-clock')).toHaveTextContent(/^0:02\.[34]$/);
    });

    it('selects one octave from "Work on these"', async () => {
        await launchHistogram();

        await pressButton(/^Work on G5/);

        expect(screen.getByText('G5 · 1 of 1')).toBeOnTheScreen();
    });

    it('replaces an earlier highlight', async () => {
        await launchHistogram();
        await pressButton(/^Work on G5/);
        await pressButton('Histogram');

        await pressButton(/^A, /);

        expect(screen.getByText('A · 1 of 1')).toBeOnTheScreen();
    });

    it('returns to the first segment when the same bar is tapped again', async () => {
        await launchHistogram();
        await pressButton(/^G, /);
        await pressButton('Next G');
        await pressButton('Histogram');

        await pressButton(/^G, /);

        expect(screen.getByTestId('playback-clock')).toHaveTextContent('0:00.0');
    });

    it('can be cleared', async () => {
        await launchHistogram();
        await pressButton(/^G, /);

        await pressButton('Clear highlight');

        expect(screen.queryAllByTestId('note-highlight')).toEqual([]);
    });
});
