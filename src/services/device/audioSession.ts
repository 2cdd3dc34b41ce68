import { AudioManager, type SessionOptions } from 'react-native-audio-api';
import { createTaskQueue, type EnqueueTask } from '../taskQueue';

export interface AudioSessionOwner {
    /** The library replaces an omitted category or mode with an empty string, so both are required. */
    options: SessionOptions & Required<Pick<SessionOptions, 'iosCategory' | 'iosMode'>>;
    /** Runs inside the queue when another owner needs the session. It stops this owner's audio and calls `deactivate`. */
    handlePreemption?(): Promise<void>;
}

/** The process's one audio session. `activate` and `deactivate` are called only from a queued task. */
export interface AudioSession {
    /** The native calls use a thread pool, and would overlap without this queue. */
    enqueueTask: EnqueueTask;
    /** Rejects when the system refuses, as it does during a call. */
    activate(owner: AudioSessionOwner): Promise<void>;
    /** Does nothing unless `owner` holds the session, so a late call cannot silence the next owner. Never rejects. */
    deactivate(owner: AudioSessionOwner): Promise<void>;
    isActive(): boolean;
}

export function createAudioSession(): AudioSession {
    let currentOwner: AudioSessionOwner | null = null;

    return {
        enqueueTask: createTaskQueue(),
        activate: async (owner) => {
            if (currentOwner === owner) return;
            await currentOwner?.handlePreemption?.();
            AudioManager.setAudioSessionOptions(owner.options);
            await AudioManager.setAudioSessionActivity(true);
            currentOwner = owner;
        },
        deactivate: async (owner) => {
            if (currentOwner !== owner) return;
            currentOwner = null;
            // iOS reports an error while output is still draining. The next activation applies its options either way.
            await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
        },
        isActive: () => currentOwner !== null,
    };
}
