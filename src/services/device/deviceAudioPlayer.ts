import { AppState } from 'react-native';
import type { AudioPlayer, PlaybackEvent } from '../audioPlayer';
import { createEmitter } from '../emitter';
import type { AudioSession, AudioSessionOwner } from './audioSession';
import { createFilePlayer, type FilePlayer } from './filePlayer';

/**
 * expo-audio resumes its players on return to the foreground and at the end of an interruption, even after `pause`.
 * The adapter therefore disposes of the player in both cases, and the next `play` creates another.
 */
export function createDeviceAudioPlayer(session: AudioSession): AudioPlayer {
    const eventEmitter = createEmitter<PlaybackEvent>();
    const owner: AudioSessionOwner = {
        options: { iosCategory: 'playback', iosMode: 'default' },
        handlePreemption: interruptPlayback,
    };
    let filePlayer: FilePlayer | null = null;

    async function playFile(uri: string, positionMs: number): Promise<void> {
        try {
            await session.activate(owner);
            if (filePlayer?.uri !== uri) disposeFilePlayer();
            filePlayer ??= createFilePlayer(uri, handleEvent);
            await filePlayer.seekTo(positionMs);
            if (AppState.currentState === 'background') throw new Error(`Cannot play ${uri} while AppState is background`);
            filePlayer.play();
        } catch (error) {
            await releasePlayer();
            throw error;
        }
    }

    function handleEvent(event: PlaybackEvent): void {
        if (event.type === 'INTERRUPTED' || event.type === 'FAILED') void session.enqueueTask(releasePlayer);
        eventEmitter.emit(event);
    }

    async function interruptPlayback(): Promise<void> {
        if (!filePlayer) return;
        eventEmitter.emit({ type: 'INTERRUPTED' });
        await releasePlayer();
    }

    function disposeFilePlayer(): void {
        filePlayer?.dispose();
        filePlayer = null;
    }

    async function releasePlayer(): Promise<void> {
        disposeFilePlayer();
        await session.deactivate(owner);
    }

    AppState.addEventListener('change', (appState) => {
        if (appState === 'background') void session.enqueueTask(interruptPlayback);
    });

    return {
        play: (uri, positionMs) => session.enqueueTask(() => playFile(uri, positionMs)),
        pause: () => session.enqueueTask(async () => filePlayer?.pause()),
        release: () => session.enqueueTask(releasePlayer),
        onEvent: eventEmitter.subscribe,
    };
}
