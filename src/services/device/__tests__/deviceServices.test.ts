import { randomUUID } from 'node:crypto';
import { audioApiState, emitNativeInterruption, emitNativeTone } from '../../../../test/doubles/audioApiDouble';
import { expoAudioState, listAudiblePlayers } from '../../../../test/doubles/expoAudioDouble';
import { createAudioCapture } from '../../../audio/audioCapture';
import { createTakeRecorder, type RecordingResult } from '../../../audio/takeRecorder';
import { DEFAULT_SETTINGS } from '../../../storage/settings';
import { createTakeRepository } from '../../../storage/takeRepository';
import { completeNativeCalls, createDeviceFixture } from './deviceFixture';

const TAKE_URI = 'file:///documents/take.wav';

describe('audio session ownership', () => {
    it('keeps the capture running when the player is released late', async () => {
        const { audioPlayer, audioSource } = createDeviceFixture();
        await completeNativeCalls(audioPlayer.play(TAKE_URI, 0));

        await completeNativeCalls(Promise.all([audioSource.start(), audioPlayer.release()]));

        expect(audioApiState).toMatchObject({ isRecording: true, isSessionActive: true });
    });

    it('keeps the playback session active when the source is stopped late', async () => {
        const { audioPlayer, audioSource } = createDeviceFixture();
        await completeNativeCalls(audioSource.start());

        await completeNativeCalls(Promise.all([audioPlayer.play(TAKE_URI, 0), audioSource.stop()]));

        expect(audioApiState).toMatchObject({
            isRecording: false,
            isSessionActive: true,
            sessionOptions: { iosCategory: 'playback' },
        });
    });

    it('interrupts playback when the source starts', async () => {
        const { audioPlayer, audioSource, playbackEvents } = createDeviceFixture();
        await completeNativeCalls(audioPlayer.play(TAKE_URI, 0));

        await completeNativeCalls(audioSource.start());

        expect(playbackEvents.at(-1)).toEqual({ type: 'INTERRUPTED' });
        expect(listAudiblePlayers()).toEqual([]);
    });

    it('interrupts the source when playback starts', async () => {
        const { audioPlayer, audioSource, interruptions } = createDeviceFixture();
        await completeNativeCalls(audioSource.start());

        await completeNativeCalls(audioPlayer.play(TAKE_URI, 0));

        expect(interruptions).toEqual(['BEGAN']);
    });
});

describe('microphone permission', () => {
    it.each([
        ['undetermined', 'UNDETERMINED'],
        ['granted', 'GRANTED'],
        ['denied', 'DENIED'],
    ])('reports %s as %s', async (permissionStatus, expectedStatus) => {
        expoAudioState.permissionStatus = permissionStatus;

        expect(await createDeviceFixture().microphonePermission.getStatus()).toBe(expectedStatus);
    });

    it('returns the answer to the prompt', async () => {
        Object.assign(expoAudioState, { permissionStatus: 'undetermined', promptResult: 'denied' });

        expect(await createDeviceFixture().microphonePermission.requestAccess()).toBe('DENIED');
    });
});

describe('with the production capture and recorder', () => {
    function detectTone({ history }, frequencyHz: number) {
        const startIndex = history.getEndIndex();
        emitNativeTone(frequencyHz, 0.2);
        return history.readFrames(startIndex, history.getEndIndex()).freqHz.at(-1);
    }

    async function recordTake(recorder) {
        const result = new Promise<RecordingResult>((resolve) => recorder.onFinish(resolve));
        await recorder.startRecording(DEFAULT_SETTINGS);
        emitNativeTone(440, 0.5);
        recorder.stopRecording();
        return (await completeNativeCalls(result)).take;
    }

    it('runs tuner, record, playback and tuner twice over', async () => {
        const services = createDeviceFixture();
        const { audioPlayer, fileStorage } = services;
        const capture = createAudioCapture(services);
        const recorder = createTakeRecorder({ capture, takeRepository: createTakeRepository(services, randomUUID), fileStorage });
        let releaseCapture = capture.acquire();
        await completeNativeCalls();
        expect(detectTone(capture, 220)).toBeCloseTo(220, 0);

        for (const frequencyHz of [330, 660]) {
            const take = await recordTake(recorder);
            expect(take).toMatchObject({ status: 'SAVED', purePct: 100 });

            const uri = fileStorage.documents.getFileUri(take.audioUri);
            releaseCapture();
            await completeNativeCalls(audioPlayer.play(uri, 0));
            expect(listAudiblePlayers()).toMatchObject([{ uri }]);

            releaseCapture = capture.acquire();
            await completeNativeCalls(audioPlayer.release());
            expect(detectTone(capture, frequencyHz)).toBeCloseTo(frequencyHz, 0);
        }
    });

    it('resumes the tuner after a call that ends without an event', async () => {
        const capture = createAudioCapture(createDeviceFixture());
        capture.acquire();
        await completeNativeCalls();
        audioApiState.shouldRefuseActivation = true;
        emitNativeInterruption('began');
        await jest.advanceTimersByTimeAsync(30_000);

        audioApiState.shouldRefuseActivation = false;
        await jest.advanceTimersByTimeAsync(2500);

        expect(detectTone(capture, 440)).toBeCloseTo(440, 0);
    });
});
