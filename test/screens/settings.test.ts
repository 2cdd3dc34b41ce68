import { screen } from 'expo-router/testing-library';
import { holdButton, pressButton, pressControl, typeText } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { createFakeServices } from '../fakes/fakeServices';

function launchSettings(options = {}) {
    return launchApp({ url: '/settings', ...options });
}

describe('typing the reference', () => {
    async function typeReference(text) {
        await pressButton('A reference, 440.0 Hz');
        typeText('Frequency of A, in Hz', text);
        await pressButton('Done');
    }

    it('accepts a decimal comma', async () => {
        const app = await launchSettings();

        await typeReference('415,3');

        expect(app.getSettings().aRefHz).toBe(415.3);
    });

    it.each(['', '500'])('keeps the value for "%s" and shows the range', async (text) => {
        const app = await launchSettings();

        await typeReference(text);

        expect(app.getSettings().aRefHz).toBe(440);
        expect(screen.getByText('Enter a number from 400 to 480 Hz.')).toBeOnTheScreen();
    });
});

describe('a stepper', () => {
    it('moves the reference by 0.1 Hz', async () => {
        const app = await launchSettings();

        await pressButton('Increase A reference');

        expect(app.getSettings().aRefHz).toBe(440.1);
    });

    it('repeats until it is released', async () => {
        const app = await launchSettings();

        await holdButton('Increase Pure tolerance', 400);

        expect(app.getSettings().pureToleranceCents).toBe(11);
    });

    it('stops at the end of its range while held', async () => {
        const app = await launchSettings({ settings: { pureToleranceCents: 18 } });

        await holdButton('Increase Pure tolerance', 400);

        expect(app.getSettings().pureToleranceCents).toBe(20);
    });
});

it('hides the screen from screen readers behind a selector', async () => {
    await launchSettings();

    await pressButton('Key, C');

    expect(screen.queryByLabelText('Volume graph')).toBeNull();
});

it('turns the silence timeout off', async () => {
    const app = await launchSettings();

    await pressControl('switch', 'Stop after silence');

    expect(app.getSettings().timeoutSec).toBeNull();
});

it('shows the offsets of the chosen temperament from the tonic', async () => {
    await launchSettings({ settings: { tonic: 2 } });
    await pressButton('Temperament, Equal');

    await pressControl('radio', 'Just');

    expect(
        screen.getByLabelText(/^Cents from equal temperament: D 0\.0, D♯ \+11\.7, E \+3\.9, F \+15\.6, F♯ −13\.7/)
    ).toBeOnTheScreen();
});

it.each([
    ['STARTED', 'Built-in microphone · 44.1 kHz'],
    ['NO_DEVICE', 'No microphone available'],
])('describes a microphone whose start result is %s', async (startResult, expectedText) => {
    const services = createFakeServices();
    services.audioSource.setStartResult(startResult);

    await launchSettings({ services });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports a change that could not be saved', async () => {
    const { services } = await launchSettings();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl('switch', 'Volume graph');

    expect(screen.getByText(/^This setting could not be saved/)).toBeOnTheScreen();
});
