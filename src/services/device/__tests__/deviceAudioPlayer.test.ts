import { audioApiState } from '../../../../test/doubles/audioApiDouble';
import {
    expoAudioState,
    FILE_DURATION_SEC,
    listAudiblePlayers,
    resumePlayers,
    suspendPlayers,
} from '../../../../test/doubles/expoAudioDouble';
import { setAppState } from '../../../../test/fakes/fakeAppState';
import { completeNativeCalls, createDeviceFixture } from './deviceFixture';

const TAKE_URI = 'file:///documents/take.wav';
const RETUNED_URI = 'file:///cache/retuned.wav';

async function startPlayback() {
    const { audioPlayer, playbackEvents } = createDeviceFixture();
    await completeNativeCalls(audioPlayer.play(TAKE_URI, 1500));
    playbackEvents.length = 0;
    return { audioPlayer, playbackEvents, nativePlayer: expoAudioState.players[0] };
}

describe('play', () => {
    it('plays the file from the exact position', async () => {
        await startPlayback();

        expect(listAudiblePlayers()).toMatchObject([{ uri: TAKE_URI, currentTime: 1.5 }]);
    });

    it('activates the playback category', async () => {
        await startPlayback();

        expect(audioApiState.callLog).toEqual(['setAudioSessionOptions(playback, default)', 'setAudioSessionActivity(true)']);
    });

    it('reuses the player to seek in the loaded file', async () => {
        const { audioPlayer } = await startPlayback();

        await completeNativeCalls(audioPlayer.play(TAKE_URI, 4250));

        expect(expoAudioState.players).toMatchObject([{ playing: true, currentTime: 4.25 }]);
    });

    it('makes no session call to seek in the loaded file', async () => {
        const { audioPlayer } = await startPlayback();
        audioApiState.callLog = [];

        await completeNativeCalls(audioPlayer.play(TAKE_URI, 4250));

        expect(audioApiState.callLog).toEqual([]);
    });

    it('emits only the new position after a seek', async () => {
        const { audioPlayer, nativePlayer, playbackEvents } = await startPlayback();
        nativePlayer.emitStatus();

        await completeNativeCalls(audioPlayer.play(TAKE_URI, 4250));

        expect(playbackEvents).toEqual([{ type: 'POSITION', positionMs: 4250 }]);
    });

    it('releases the previous file when it plays another', async () => {
        const { audioPlayer } = await startPlayback();

        await completeNativeCalls(audioPlayer.play(RETUNED_URI, 0));

        expect(expoAudioState.players).toMatchObject([{ isReleased: true }, { uri: RETUNED_URI, playing: true }]);
    });

    it('rejects with the cause when the file fails to load', async () => {
        expoAudioState.loadResult = 'FAILED';

        await expect(completeNativeCalls(createDeviceFixture().audioPlayer.play(TAKE_URI, 0))).rejects.toThrow('Source error');
    });

    it('lets the microphone start after a load that never settles', async () => {
        const { audioPlayer, audioSource } = createDeviceFixture();
        expoAudioState.loadResult = 'PENDING';

        const outcomes = Promise.allSettled([audioPlayer.play(TAKE_URI, 0), audioSource.start()]);
        await jest.advanceTimersByTimeAsync(6000);

        expect(await outcomes).toMatchObject([{ status: 'rejected' }, { value: 'STARTED' }]);
    });

    it('rejects in the background', async () => {
        const { audioPlayer } = createDeviceFixture();
        setAppState('background');

        await expect(completeNativeCalls(audioPlayer.play(TAKE_URI, 0))).rejects.toThrow('background');
    });
});

describe('pause and release', () => {
    it('ends silent when pause is called while the file loads', async () => {
        const { audioPlayer } = createDeviceFixture();

        await completeNativeCalls(Promise.all([audioPlayer.play(TAKE_URI, 0), audioPlayer.pause()]));

        expect(expoAudioState.players).toMatchObject([{ playing: false }]);
    });

    it('does not report its own pause as an interruption', async () => {
        const { audioPlayer, playbackEvents } = await startPlayback();

        await completeNativeCalls(audioPlayer.pause());

        expect(playbackEvents).toEqual([]);
    });

    it('stays paused when a headset button starts the native player', async () => {
        const { audioPlayer, nativePlayer } = await startPlayback();
        await completeNativeCalls(audioPlayer.pause());

        nativePlayer.setPlaying(true);
        await completeNativeCalls();

        expect(nativePlayer.playing).toBe(false);
    });

    it('frees the player and the session on release', async () => {
        const { audioPlayer, nativePlayer } = await startPlayback();

        await completeNativeCalls(audioPlayer.release());

        expect(nativePlayer.isReleased).toBe(true);
        expect(audioApiState.isSessionActive).toBe(false);
    });
});

describe('events', () => {
    it('emits FINISHED at the end of the file', async () => {
        const { nativePlayer, playbackEvents } = await startPlayback();

        nativePlayer.emitStatus({ didJustFinish: true, playing: false });
        await completeNativeCalls();

        expect(playbackEvents).toEqual([{ type: 'FINISHED' }]);
    });

    it('emits one FINISHED when the final pause arrives before didJustFinish', async () => {
        const { nativePlayer, playbackEvents } = await startPlayback();

        nativePlayer.currentTime = FILE_DURATION_SEC;
        nativePlayer.setPlaying(false);
        nativePlayer.emitStatus({ didJustFinish: true });
        await completeNativeCalls();

        expect(playbackEvents).toEqual([{ type: 'FINISHED' }]);
    });

    it('emits FAILED for an error during playback', async () => {
        const { nativePlayer, playbackEvents } = await startPlayback();

        nativePlayer.emitStatus({ error: 'Source error' });
        await completeNativeCalls();

        expect(playbackEvents).toEqual([{ type: 'FAILED' }]);
    });

    it('keeps playing while the app is inactive', async () => {
        const { nativePlayer } = await startPlayback();

        setAppState('inactive');
        await completeNativeCalls();

        expect(nativePlayer.playing).toBe(true);
    });
});

describe.each([
    ['a call', 'active'],
    ['the background', 'background'],
] as const)('when the system pauses the player for %s', (_description, appState) => {
    async function interruptPlayback() {
        const { playbackEvents } = await startPlayback();
        suspendPlayers();
        setAppState(appState);
        await completeNativeCalls();
        return playbackEvents;
    }

    it('emits one INTERRUPTED', async () => {
        expect(await interruptPlayback()).toEqual([{ type: 'INTERRUPTED' }]);
    });

    it('does not resume afterwards', async () => {
        await interruptPlayback();

        resumePlayers();

        expect(listAudiblePlayers()).toEqual([]);
    });
});
