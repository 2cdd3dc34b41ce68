import { fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getControl, pressButton, pressControl, triggerEvent, typeText } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { beginTake, saveTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { createSilence, createTone } from '../signals';

// Jest has no layout. With every view measured at x = 0, a row's actions are as wide as the row.
jest.mock('react-native-reanimated/mock', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    measure: () => ({ pageX: 0 }),
}));

/** "Take 1" is from 7 January and flat; "Take 2" is from today and pure. */
async function launchLibrary() {
    const services = createFakeServices();
    jest.useFakeTimers({ now: new Date('2027-01-07T18:02') });
    await saveTake(services, createTone(435, 1));
    jest.setSystemTime(new Date('2027-01-09T09:31'));
    await saveTake(services, createTone(440, 2));
    return launchApp({ url: '/library', services });
}

async function renameFirstTake(text) {
    await pressButton('Actions for Take 1');
    await pressControl('menuitem', 'Rename');
    typeText('Name', text);
    await pressButton('Save');
}

async function swipeNewestRow() {
    fireEvent(screen.getByText('Take 2'), 'layout', { nativeEvent: { layout: { width: 160 } } });
    const panGesture = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
    const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
    await triggerEvent(() =>
        fireGestureHandler(
            panGesture,
            states.map((state) => ({ state, translationX: -160 }))
        )
    );
}

function listNames(app) {
    return app.getTakes().map((take) => take.name);
}

it('lists the newest take first, with its date, duration and grades', async () => {
    await launchLibrary();

    expect(screen.getAllByLabelText(/^Take \d,/).map((row) => row.props.accessibilityLabel)).toEqual([
        'Take 2, Today 09:31 · 0:02, 0% flat, 100% pure, 0% sharp',
        'Take 1, 7 Jan 18:02 · 0:01, 100% flat, 0% pure, 0% sharp',
    ]);
});

it('shows the storage used', async () => {
    await launchLibrary();

    expect(screen.getByText('2 takes · 0.3 MB')).toBeOnTheScreen();
});

describe('swiping a row', () => {
    it('reveals Rename and Delete', async () => {
        await launchLibrary();
        expect(screen.queryByLabelText('Delete')).toBeNull();

        await swipeNewestRow();

        expect(getControl('button', 'Rename')).toBeOnTheScreen();
        expect(getControl('button', 'Delete')).toBeOnTheScreen();
    });

    it('does not open the take', async () => {
        await launchLibrary();
        await swipeNewestRow();

        await pressButton(/^Take 2,/);

        expect(screen).toHavePathname('/library');
    });
});

describe('renaming', () => {
    it.each([
        ['trims spaces', '  Étude 第3番 🎺 ', 'Étude 第3番 🎺'],
        ['allows a duplicate', 'Take 2', 'Take 2'],
    ])('%s', async (_rule, text, expectedName) => {
        const app = await launchLibrary();

        await renameFirstTake(text);

        expect(listNames(app)).toEqual(['Take 2', expectedName]);
    });

    it.each([
        ['an empty name', '   ', 'Enter a name for this take.'],
        ['61 characters', 'a'.repeat(61), 'That name is too long. Use 60 characters or fewer.'],
    ])('rejects %s with a message', async (_input, text, expectedMessage) => {
        const app = await launchLibrary();

        await renameFirstTake(text);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(listNames(app)).toEqual(['Take 2', 'Take 1']);
    });

    it('keeps the typed name when saving fails', async () => {
        const { services } = await launchLibrary();
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

        await renameFirstTake('Long tones');

        expect(screen.getByText('The name could not be saved. Try again.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long tones');
    });
});

it('keeps the take when its deletion is cancelled', async () => {
    const app = await launchLibrary();
    await pressButton('Actions for Take 1');
    await pressControl('menuitem', 'Delete');

    await pressButton('Cancel');

    expect(listNames(app)).toEqual(['Take 2', 'Take 1']);
});

describe('after a crash', () => {
    async function launchAfterCrash(samples) {
        const services = createFakeServices();
        await beginTake(services, samples);
        return launchApp({ url: '/library', services });
    }

    it('marks the open recording as recovered', async () => {
        await launchAfterCrash(createTone(440, 1));

        expect(screen.getByText(/0:01 · Recovered$/)).toBeOnTheScreen();
    });

    it('offers a take without audio for deletion', async () => {
        const app = await launchAfterCrash(createSilence(0));
        expect(screen.getByText('This take could not be recovered')).toBeOnTheScreen();

        await pressButton('Delete Take 1');
        await pressButton('Delete');

        expect(app.getTakes()).toEqual([]);
    });
});
