import { screen } from 'expo-router/testing-library';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { pressButton } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { launchWithTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { createTone } from '../signals';

jest.mock('expo-screen-orientation', () => ({
    ...jest.requireActual('expo-screen-orientation'),
    lockAsync: jest.fn(async () => {}),
}));

const TABLET_WINDOW = { width: 1024, height: 768 };

it('leads from an unknown route to the tuner', async () => {
    await launchApp({ url: '/nowhere' });

    await pressButton('Open the tuner');

    expect(screen.getByTestId('tuner-readout')).toBeOnTheScreen();
});

it('recovers from a render error on "Try again"', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createFakeServices();
    const getFileUri = jest.spyOn(services.fileStorage.documents, 'getFileUri').mockImplementation(() => {
        throw new Error('Storage is unavailable');
    });
    await launchWithTake(createTone(440, 0.3), { services });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    getFileUri.mockRestore();
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(screen.getByTestId('pitch-graph')).toBeOnTheScreen();
});

it('locks a phone to portrait', async () => {
    await launchApp();

    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

it('lets a tablet rotate', async () => {
    await launchApp({ window: TABLET_WINDOW });

    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
});

it('highlights a note from the histogram beside the graph on a tablet', async () => {
    await launchWithTake(createTone(440, 1), { window: TABLET_WINDOW });

    await pressButton(/^A, /);

    expect(screen.getByText('A · 1 of 1')).toBeOnTheScreen();
});
