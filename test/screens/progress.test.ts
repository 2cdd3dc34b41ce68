import { screen } from 'expo-router/testing-library';
import { openTab, pressButton, pressControl } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { saveTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { createTone, shiftFrequency } from '../signals';

/** "Take 1", 10 days ago: A4 20 cents sharp for 3 s. "Take 2", today: A4 8 cents sharp for 1 s. */
async function launchProgress(settings = {}) {
    const services = createFakeServices();
    jest.useFakeTimers({ now: new Date('2027-01-10T09:00') });
    await saveTake(services, createTone(shiftFrequency(440, 20), 3));
    jest.setSystemTime(new Date('2027-01-20T09:00'));
    await saveTake(services, createTone(442, 1));
    return launchApp({ url: '/progress', services, settings });
}

function getTendencyOfA4() {
    return screen.getByLabelText(/^A4, /).props.accessibilityLabel;
}

it('invites a first recording', async () => {
    await launchApp({ url: '/progress' });

    expect(screen.getByText('No progress to show yet')).toBeOnTheScreen();
});

it('leaves out the takes of other instruments', async () => {
    await launchProgress({ instrument: 'OBOE' });

    expect(screen.getByText('No progress to show yet')).toBeOnTheScreen();
});

it('charts the pure percentage by day', async () => {
    await launchProgress();

    expect(screen.getByLabelText('Pure percentage by day: 0% (10 Jan) to 0% (Today)')).toBeOnTheScreen();
});

it('adds up the time played', async () => {
    await launchProgress();

    expect(screen.getByText('2 takes · 3.9 s')).toBeOnTheScreen();
});

it('weights the mean of a note by time', async () => {
    await launchProgress();

    expect(getTendencyOfA4()).toBe('A4, 17 cents sharp on average');
});

it('agrees with the histogram of the only take in the period', async () => {
    await launchProgress();
    await pressControl('radio', '7 days');
    const tendency = getTendencyOfA4();

    await pressButton(/^A4, /);
    await pressButton('Open latest take');
    await pressButton('Histogram');

    expect(screen.getByLabelText(`Work on ${tendency}`)).toBeOnTheScreen();
});

it('opens the latest take with the tapped note highlighted', async () => {
    const app = await launchProgress();

    await pressButton(/^A4, /);
    await pressButton('Open latest take');

    expect(screen).toHavePathname(`/take/${app.getTakes()[0].id}`);
    expect(screen.getByText('A4 · 1 of 1')).toBeOnTheScreen();
});

it('reads the summaries and not the frames', async () => {
    const { services } = await launchProgress();
    screen.unmount();
    const openFile = jest.spyOn(services.fileStorage.documents, 'openFile');

    await launchApp({ url: '/progress', services });

    expect(openFile).toHaveBeenCalledWith(expect.stringMatching(/^summaries/));
    expect(openFile).not.toHaveBeenCalledWith(expect.stringMatching(/^frames/));
});

it('follows a delete', async () => {
    await launchProgress();
    await openTab('Library');
    await pressButton('Actions for Take 2');
    await pressControl('menuitem', 'Delete');
    await pressButton('Delete');

    await openTab('Progress');

    expect(getTendencyOfA4()).toBe('A4, 20 cents sharp on average');
});

it('follows a re-grade', async () => {
    await launchProgress();
    await pressButton(/^A4, /);
    await pressButton('Open latest take');
    await pressButton('A reference, 440.0 Hz');
    await pressControl('radio', '442');
    await pressButton('Done');

    await pressButton('Back');

    expect(getTendencyOfA4()).toBe('A4, 15 cents sharp on average');
    expect(screen.getByTestId('pure-headline')).toHaveTextContent('100%');
});
