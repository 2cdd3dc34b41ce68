import { parseDevOptions } from '../../options/devOptions';
import { createMemoryFileStorage } from '../../storage/memoryFileStorage';
import { createDevHardware } from '../devHardware';

jest.useFakeTimers();

function createHardware(query = '') {
    const hardware = createDevHardware({
        options: parseDevOptions(new URLSearchParams(query)),
        fileStorage: createMemoryFileStorage(),
        audioPlayer: { play: jest.fn(), pause: jest.fn(), release: jest.fn(), onEvent: jest.fn() },
        inputs: {},
        prepareSource: async () => true,
    });
    return { hardware, ...hardware.services };
}

afterEach(() => jest.clearAllTimers());

describe('createDevHardware', () => {
    it('delivers samples in real time', async () => {
        const { audioSource } = createHardware('source=silence');
        let sampleCount = 0;
        audioSource.onBuffer((samples) => (sampleCount += samples.length));

        await audioSource.start();
        jest.advanceTimersByTime(10_000);

        expect(sampleCount / 44100).toBeCloseTo(10, 1);
    });

    it('delivers nothing when stop is called before start resolves', async () => {
        const { audioSource } = createHardware();
        const bufferListener = jest.fn();
        audioSource.onBuffer(bufferListener);

        await Promise.all([audioSource.start(), audioSource.stop()]);
        jest.advanceTimersByTime(1000);

        expect(bufferListener).not.toHaveBeenCalled();
    });

    it.each([
        ['no-device', 'NO_DEVICE'],
        ['busy', 'FAILED'],
    ])('resolves start on the %s source with %s', async (sourceId, expectedResult) => {
        expect(await createHardware(`source=${sourceId}`).audioSource.start()).toBe(expectedResult);
    });

    it('grants the first-run permission only on request', async () => {
        const { microphonePermission } = createHardware('source=first-run');
        expect(await microphonePermission.getStatus()).toBe('UNDETERMINED');

        await microphonePermission.requestAccess();

        expect(await microphonePermission.getStatus()).toBe('GRANTED');
    });

    it('fails to start during a call', async () => {
        const { hardware, audioSource } = createHardware();

        hardware.setCallActive(true);

        expect(await audioSource.start()).toBe('FAILED');
    });

    it('interrupts playback when a call begins', async () => {
        const { hardware, audioPlayer } = createHardware();
        const eventListener = jest.fn();
        audioPlayer.onEvent(eventListener);
        await audioPlayer.play('memory://documents/takes/a.wav', 0);

        hardware.setCallActive(true);

        expect(eventListener).toHaveBeenCalledWith({ type: 'INTERRUPTED' });
    });

    it('subtracts written bytes from freeMegabytes', () => {
        const { fileStorage } = createHardware('freeMegabytes=2');

        fileStorage.documents.createFile('a.wav').writeBytes(0, new Uint8Array(1000));

        expect(fileStorage.getFreeBytes()).toBe(1_999_000);
    });
});
