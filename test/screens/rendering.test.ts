import { screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { advanceTime, panGraph, pinchGraph, pressButton } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { commitsByComponent } from '../app/profiler';
import { listVisibleTicks } from '../app/queries';
import { launchWithTake, saveLongTake } from '../app/takes';
import { createFakeServices } from '../fakes/fakeServices';
import { createTone } from '../signals';

jest.mock('../../src/components/tuner/TunerReadout', () =>
    jest.requireActual('../app/profiler').profileComponent('tuner/TunerReadout')
);
jest.mock('../../src/components/graph/GraphTile', () => jest.requireActual('../app/profiler').profileComponent('graph/GraphTile'));
// These two are not memoised, so they commit whenever the whole graph or the whole screen renders.
jest.mock('../../src/components/graph/NoteLanes', () => jest.requireActual('../app/profiler').profileComponent('graph/NoteLanes'));
jest.mock('../../src/components/common/ActionButton', () =>
    jest.requireActual('../app/profiler').profileComponent('common/ActionButton')
);

describe.each(['/', '/record'])('3 s of audio on %s', (url) => {
    beforeEach(async () => {
        const vibrato = createTone(440, 7, { vibratoCents: 15, vibratoHz: 2 });
        const app = await launchApp({ url });
        await app.playSamples(vibrato.subarray(0, 4 * 44100), 4410);
        commitsByComponent.clear();
        await app.playSamples(vibrato.subarray(4 * 44100));
    });

    it('renders neither the screen nor the whole graph', () => {
        expect([...commitsByComponent.keys()].sort()).toEqual(['GraphTile', 'TunerReadout']);
    });

    it('renders the readout at most 15 times a second', () => {
        expect(commitsByComponent.get('TunerReadout').length).toBeLessThanOrEqual(45);
    });

    it('renders only the tiles that reach into the last 250 ms before it', () => {
        const tileEndsMs = commitsByComponent.get('GraphTile').map(({ startMs, durationMs }) => startMs + durationMs);

        expect(Math.min(...tileEndsMs)).toBeGreaterThan(3750);
    });
});

describe('Analysis', () => {
    it('moves the playhead without rendering the screen or the graph', async () => {
        const app = await launchWithTake(createTone(440, 8));
        await pressButton('Playback');
        commitsByComponent.clear();

        await app.advancePlayback(2000);

        expect(screen.getByTestId('playback-clock')).toHaveTextContent(/^0:0(1\.9|2\.0)$/);
        expect([...commitsByComponent.keys()]).toEqual([]);
    });

    it('draws only the tile that a pan brings near the view', async () => {
        await launchWithTake(createTone(440, 8));
        await pinchGraph(4, 0);
        commitsByComponent.clear();

        await panGraph(-120);

        expect(commitsByComponent.get('GraphTile')).toHaveLength(1);
    });
});

describe('a 10-minute take', () => {
    async function launchLongTake(durationSec) {
        const services = createFakeServices();
        const take = await saveLongTake(services, durationSec);
        await launchApp({ url: `/take/${take.id}`, services });
        await advanceTime();
    }

    function measureDrawing() {
        const paths = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
        return { nodeCount: paths.length, pointCount: paths.join('').match(/-?\d+ -?\d+/g).length };
    }

    it('opens whole', async () => {
        await launchLongTake(600);

        expect(listVisibleTicks()).toEqual(['0:00', '2:00', '4:00', '6:00', '8:00']);
    });

    it('needs about as many SVG nodes and points as a 1-minute take', async () => {
        await launchLongTake(60);
        const oneMinute = measureDrawing();
        screen.unmount();

        await launchLongTake(600);
        const tenMinutes = measureDrawing();

        expect(tenMinutes.nodeCount).toBeLessThan(1.5 * oneMinute.nodeCount);
        expect(tenMinutes.pointCount).toBeLessThan(1.5 * oneMinute.pointCount);
    });
});
