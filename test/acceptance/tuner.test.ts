import { screen } from 'expo-router/testing-library';
import { pressButton, pressControl, typeText } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getReadoutCents, getReadoutLabel } from '../app/queries';
import { createTone } from '../signals';

it('acceptance check 2, tuner at default reference: 440 Hz is a pure A4', async () => {
    const app = await launchApp();

    await app.playSamples(createTone(440, 0.5));

    expect(getReadoutLabel()).toBe('A4, pure');
    expect(Math.abs(getReadoutCents())).toBeLessThanOrEqual(2);
    expect(screen.getByText('Pure')).toBeOnTheScreen();
});

it('acceptance check 3, changed reference: with A at 442, 440 Hz is 7.9 cents flat', async () => {
    const app = await launchApp();
    await pressButton('A reference, 440.0 Hz');
    typeText('Frequency of A, in Hz', '442');
    await pressButton('Done');

    await app.playSamples(createTone(440, 0.5));

    expect(getReadoutLabel()).toBe('A4, 8 cents flat');
    expect(getReadoutCents()).toBeCloseTo(-7.9, 0);
    expect(screen.getByText('Flat')).toBeOnTheScreen();
});

it('acceptance check 4, non-equal temperament: in just on C, an equal-tempered E is 13.7 cents sharp', async () => {
    const app = await launchApp();
    await pressButton('Temperament, Equal');
    await pressControl('radio', 'Just');
    await pressButton('Done');

    await app.playSamples(createTone(329.63, 0.5));

    expect(getReadoutLabel()).toBe('E4, 14 cents sharp');
    expect(getReadoutCents()).toBeCloseTo(13.7, 0);
    expect(screen.getByText('Sharp')).toBeOnTheScreen();
});

it('acceptance check 5, triad scale: in the C major triad, D snaps to C or E', async () => {
    const app = await launchApp();
    await pressButton('Scale, Chromatic');
    await pressControl('radio', 'Major triad');

    await app.playSamples(createTone(293.66, 0.5));

    expect(getReadoutLabel()).toMatch(/^(C4, 200 cents sharp|E4, 200 cents flat)$/);
});
