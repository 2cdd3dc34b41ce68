import { screen } from 'expo-router/testing-library';
import { createPitchDetector } from '../../src/dsp/detector/pitchDetector';
import { computeCents } from '../../src/music/pitch';
import { decodeWav } from '../../src/storage/wav';
import { pressButton } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { launchWithTake } from '../app/takes';
import { createTone, shiftFrequency } from '../signals';

it('acceptance check 8, histogram: 5 s of a pure A and 5 s of a sharp B', async () => {
    const app = await launchApp();
    await pressButton('Record');
    await app.playSamples(createTone(440, 5), 4410);
    await app.playSamples(createTone(shiftFrequency(493.88, 20), 5), 4410);
    await pressButton('Stop');

    await pressButton('Histogram');

    expect(screen.getByLabelText(/^A, (4\.9|5\.0) s, \d% flat, (9\d|100)% pure/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^B, (4\.9|5\.0) s, .* (9\d|100)% sharp, 20 cents sharp/)).toBeOnTheScreen();
});

it('acceptance check 9, retune playback: a take 30 cents flat plays within 5 cents', async () => {
    const { services } = await launchWithTake(createTone(shiftFrequency(220, -30), 2, { harmonics: [1, 0.6, 0.4, 0.2] }));

    await pressButton('Retune');

    const playedSamples = decodeWav(services.fileStorage.readUri(services.audioPlayer.getUri()));
    const deviationsCents = createPitchDetector()
        .processSamples(playedSamples)
        .freqHz.map((frequencyHz) => Math.abs(computeCents(frequencyHz, 220)));
    expect(playedSamples).toHaveLength(2 * 44100);
    expect(Math.max(...deviationsCents)).toBeLessThan(5);
});
