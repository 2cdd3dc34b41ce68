import { fireEvent, screen } from 'expo-router/testing-library';
import {
    advanceTime,
    holdButton,
    panGraph,
    performGesture,
    pinchGraph,
    PLOT_WIDTH,
    pressButton,
    pressControl,
    tapGraph,
    triggerEvent,
    typeText,
} from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { getZoomSpan, listVisibleTicks } from '../app/queries';
import { launchWithTake, saveTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { concatenateSamples, createSilence, createTone, shiftFrequency } from '../signals';

/** A pure A4 for 4 s, then E4, 14 cents flat, for 4 s. */
const TWO_NOTES = concatenateSamples(createTone(440, 4), createTone(shiftFrequency(329.63, -14), 4));

describe('viewport', () => {
    it('opens on the whole take', async () => {
        await launchWithTake(TWO_NOTES);

        expect(listVisibleTicks()).toEqual(['0:00', '0:02', '0:04', '0:06']);
    });

    it('zooms about the fingers', async () => {
        await launchWithTake(TWO_NOTES);

        await pinchGraph(2, 0.75);

        expect(listVisibleTicks()).toEqual(['0:03', '0:04', '0:05', '0:06']);
    });

    it('zooms to 2 s at the end of the slider', async () => {
        await launchWithTake(TWO_NOTES);

        await triggerEvent(() => fireEvent(screen.getByTestId('zoom-slider'), 'valueChange', 1));

        expect(getZoomSpan()).toBe('2 s');
    });

    it('follows a drag', async () => {
        await launchWithTake(TWO_NOTES);
        await pinchGraph(4, 0);

        await panGraph(-PLOT_WIDTH);

        expect(listVisibleTicks()).toEqual(['0:02', '0:03']);
    });

    it('coasts after a fling, and stops at the end of the take', async () => {
        await launchWithTake(TWO_NOTES);
        await pinchGraph(4, 0);

        await panGraph(-10, -6000);
        await advanceTime(2000);

        expect(listVisibleTicks()).toEqual(['0:06', '0:07']);
    });

    it('centres on a touch in the overview strip', async () => {
        await launchWithTake(TWO_NOTES);
        await pinchGraph(4, 0);

        await performGesture('overview-pan', { x: 0 }, { x: PLOT_WIDTH / 2 });

        expect(listVisibleTicks()).toEqual(['0:03', '0:04']);
    });

    it('fits the lanes to the notes in view', async () => {
        await launchWithTake(TWO_NOTES);
        expect(screen.getByText('E4')).toBeOnTheScreen();

        await pinchGraph(4, 0);

        expect(screen.queryByText('E4')).toBeNull();
    });
});

describe('details', () => {
    it('labels a segment with its mean cents', async () => {
        await launchWithTake(TWO_NOTES);

        expect(screen.getByText('−14')).toBeOnTheScreen();
    });

    it('shows the time, note and cents of a tapped point', async () => {
        await launchWithTake(TWO_NOTES);

        await tapGraph(0.75);

        expect(screen.getByTestId('point-tooltip')).toHaveTextContent('E4 −14.0 centsFlat · 0:06.00');
    });

    it('moves the playhead to a tapped point', async () => {
        await launchWithTake(TWO_NOTES);

        await tapGraph(0.75);

        expect(screen.getByTestId('playback-clock')).toHaveTextContent('0:06.0');
    });

    it('renames the take from its title', async () => {
        const app = await launchWithTake(createTone(440, 0.5));

        await pressButton('Rename Take 1');
        typeText('Name', 'Long tones');
        await pressButton('Save');

        expect(app.getTakes()[0].name).toBe('Long tones');
    });
});

describe('re-grading', () => {
    async function launchRegradedToJust() {
        const app = await launchWithTake(createTone(shiftFrequency(329.63, -14), 1));
        await pressButton('Temperament, Equal');
        await pressControl('radio', 'Just');
        await pressButton('Done');
        return app;
    }

    it('grades the graph against the new tuning', async () => {
        await launchRegradedToJust();

        expect(screen.queryAllByTestId('trace-PURE')).not.toEqual([]);
        expect(screen.queryAllByTestId('trace-FLAT')).toEqual([]);
    });

    it('saves the tuning and purePct beside the snapshot', async () => {
        const { services } = await launchRegradedToJust();
        screen.unmount();

        const app = await launchApp({ services });

        expect(app.getTakes()).toMatchObject([
            { purePct: 100, tuningOverride: { temperament: 'JUST' }, settingsSnapshot: { temperament: 'EQUAL' } },
        ]);
    });

    it('leaves the global settings as they are', async () => {
        const app = await launchRegradedToJust();

        expect(app.getSettings().temperament).toBe('EQUAL');
    });

    it('resets to the recorded tuning', async () => {
        const app = await launchRegradedToJust();

        await pressButton('Reset to the recorded tuning');

        expect(app.getTakes()).toMatchObject([{ purePct: 0, tuningOverride: null }]);
    });

    it('saves once for a held stepper', async () => {
        const { services } = await launchWithTake(createTone(440, 0.5));
        await pressButton('A reference, 440.0 Hz');
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

        await holdButton('Increase A reference', 400);

        expect(setItem).toHaveBeenCalledTimes(1);
    });

    it('allows vibrato for one take', async () => {
        const app = await launchWithTake(createTone(440, 2, { vibratoCents: 20 }));

        await pressControl('switch', 'Allow vibrato');

        expect(app.take.purePct).toBeLessThan(25);
        expect(app.getTakes()[0].purePct).toBeGreaterThanOrEqual(90);
    });
});

describe('unusual takes', () => {
    it('draws a 0.3 s take in a 2 s view', async () => {
        await launchWithTake(createTone(440, 0.3));

        expect(screen.queryAllByTestId('trace-PURE')).not.toEqual([]);
        expect(getZoomSpan()).toBe('2 s');
    });

    it('says that a silent take has no pitched sound', async () => {
        await launchWithTake(createSilence(1));

        expect(screen.getByText('No pitched sound detected')).toBeOnTheScreen();
    });

    it('draws a take whose audio file is missing, without playback', async () => {
        const services = createFakeServices();
        const take = await saveTake(services, createTone(440, 0.3));
        services.fileStorage.documents.deleteFile(take.audioUri);

        await launchApp({ url: `/take/${take.id}`, services });

        expect(screen.queryAllByTestId('trace-PURE')).not.toEqual([]);
        expect(screen.getByText(/audio file of this take is missing/)).toBeOnTheScreen();
    });

    it('leads from an unknown take to the Library', async () => {
        await launchApp({ url: '/take/unknown' });
        expect(screen.getByText('Take not found')).toBeOnTheScreen();

        await pressButton('Open Library');

        expect(screen).toHavePathname('/library');
    });
});
