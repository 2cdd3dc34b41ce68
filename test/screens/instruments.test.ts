import { screen, within } from 'expo-router/testing-library';
import { pressButton, pressControl, tapGraph } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getReadoutLabel } from '../app/queries';
import { launchWithTake, saveTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { createTone } from '../signals';

describe.each([
    { instrument: 'CLARINET_B_FLAT', frequencyHz: 233.08, concertNoteIndex: 58, writtenName: 'C4' },
    { instrument: 'HORN_F', frequencyHz: 349.23, concertNoteIndex: 65, writtenName: 'C5' },
])('$instrument writes $frequencyHz Hz as $writtenName', ({ instrument, frequencyHz, concertNoteIndex, writtenName }) => {
    const settings = { instrument };
    const tone = createTone(frequencyHz, 0.7);

    it.each(['/', '/record'])('on the readout and lanes of %s', async (url) => {
        const app = await launchApp({ url, settings });

        await app.playSamples(tone, 4410);

        expect(getReadoutLabel()).toBe(`${writtenName}, pure`);
        expect(within(screen.getByTestId(`lane-${concertNoteIndex}`)).getByText(writtenName)).toBeOnTheScreen();
    });

    it('in Analysis', async () => {
        await launchWithTake(tone, { settings });

        await tapGraph(0.2);

        expect(screen.getByText(`${writtenName} 0.0 cents`)).toBeOnTheScreen();
    });

    it('in the histogram', async () => {
        await launchWithTake(tone, { settings });

        await pressButton('Histogram');
        await pressControl('radio', 'By octave');

        expect(screen.getByText(writtenName)).toBeOnTheScreen();
    });

    it('in Progress', async () => {
        await launchWithTake(tone, { url: '/progress', settings });

        expect(screen.getByLabelText(`${writtenName}, centred on average`)).toBeOnTheScreen();
    });
});

it('reads 3136 Hz once Piccolo is chosen in the header', async () => {
    const app = await launchApp();
    await pressButton('Instrument, Concert pitch');
    await pressControl('radio', 'Piccolo');

    await app.playSamples(createTone(3136, 0.3));

    expect(getReadoutLabel()).toBe('G6, pure');
});

it('stores the concert tonic of a written key', async () => {
    const app = await launchApp({ settings: { instrument: 'CLARINET_B_FLAT' } });
    await pressButton('Key, D');

    await pressControl('radio', 'C, concert B♭');

    expect(app.getSettings().tonic).toBe(10);
});

it('shows a take in the instrument that it was recorded with', async () => {
    const services = createFakeServices();
    const take = await saveTake(services, createTone(233.08, 0.7), { instrument: 'CLARINET_B_FLAT' });

    await launchApp({ url: `/take/${take.id}`, services, settings: { instrument: 'HORN_F' } });

    expect(screen.getByTestId('lane-58')).toHaveTextContent('C4');
});
