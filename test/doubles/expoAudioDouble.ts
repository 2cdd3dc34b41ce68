/** A double of expo-audio 57, modelled on its iOS and Android source. It follows `Platform.OS`. */
import type { AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { audioApiState, emitNativeInterruption } from './audioApiDouble';

const LOAD_DURATION_MS = 20;
const DEACTIVATION_DELAY_MS = 100;
export const FILE_DURATION_SEC = 10;

function createInitialState() {
    return {
        permissionStatus: 'granted',
        promptResult: 'granted',
        loadResult: 'LOADED' as 'LOADED' | 'FAILED' | 'PENDING',
        players: [] as PlayerDouble[],
    };
}

export const expoAudioState = createInitialState();

export function resetExpoAudio(): void {
    Object.assign(expoAudioState, createInitialState());
}

class PlayerDouble {
    isLoaded = false;
    playing = false;
    currentTime = 0;
    isReleased = false;
    wasPausedBySystem = false;
    private readonly listeners = new Set<(status: Partial<AudioStatus>) => void>();

    constructor(
        readonly uri: string,
        private readonly options: AudioPlayerOptions
    ) {
        setTimeout(() => {
            this.isLoaded = expoAudioState.loadResult === 'LOADED';
            this.emitStatus({ error: expoAudioState.loadResult === 'FAILED' ? 'Source error' : null });
        }, LOAD_DURATION_MS);
    }

    addListener(_name: 'playbackStatusUpdate', listener: (status: Partial<AudioStatus>) => void) {
        this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
    }

    /** Takes the snapshot now and delivers it later, as the native event queue does. */
    emitStatus(overrides: Partial<AudioStatus> = {}) {
        const { isLoaded, playing, currentTime } = this;
        const timeControlStatus = playing ? 'playing' : 'paused';
        const status = {
            isLoaded,
            playing,
            currentTime,
            timeControlStatus,
            duration: FILE_DURATION_SEC,
            error: null,
            ...overrides,
        };
        setTimeout(() => this.listeners.forEach((listener) => listener(status)), 1);
    }

    setPlaying(playing: boolean) {
        if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
        this.playing = playing;
        this.emitStatus();
    }

    play() {
        // Playing takes the audio focus from any other holder.
        if (Platform.OS === 'android') emitNativeInterruption('began');
        this.setPlaying(true);
    }

    pause() {
        this.setPlaying(false);
        if (Platform.OS === 'ios' && !this.options.keepAudioSessionActive) {
            setTimeout(() => Object.assign(audioApiState, { isSessionActive: false, isRecording: false }), DEACTIVATION_DELAY_MS);
        }
    }

    async seekTo(positionSec: number, toleranceBeforeMs = Infinity, toleranceAfterMs = Infinity) {
        await new Promise((resolve) => setTimeout(resolve, 5));
        const isExact = Platform.OS === 'android' || toleranceBeforeMs + toleranceAfterMs === 0;
        if (this.isLoaded) this.currentTime = isExact ? positionSec : Math.floor(positionSec);
        this.emitStatus();
    }

    remove() {}

    release() {
        this.playing = false;
        this.isReleased = true;
    }
}

export function createAudioPlayer({ uri }: { uri: string }, options: AudioPlayerOptions) {
    const player = new PlayerDouble(uri, options);
    expoAudioState.players.push(player);
    return player;
}

export async function getRecordingPermissionsAsync() {
    return { status: expoAudioState.permissionStatus };
}

export async function requestRecordingPermissionsAsync() {
    expoAudioState.permissionStatus = expoAudioState.promptResult;
    return getRecordingPermissionsAsync();
}

export function listAudiblePlayers() {
    return expoAudioState.players.filter((player) => player.playing);
}

/** What the native module does on an interruption or on entering the background. */
export function suspendPlayers(): void {
    for (const player of listAudiblePlayers()) {
        player.wasPausedBySystem = true;
        player.setPlaying(false);
    }
}

/** What the native module does afterwards, whether or not JavaScript has paused the player. */
export function resumePlayers(): void {
    for (const player of expoAudioState.players) {
        if (player.wasPausedBySystem && !player.isReleased) player.setPlaying(true);
        player.wasPausedBySystem = false;
    }
}
