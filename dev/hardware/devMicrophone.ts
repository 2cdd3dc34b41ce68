import type { AudioInterruption, AudioSource, AudioStartResult } from '../../src/services/audioSource';
import { createEmitter } from '../../src/services/emitter';
import { createTaskQueue } from '../../src/services/taskQueue';
import type { CloseInput, OpenInput } from './audioInput';

export interface InputDevice {
    name: string;
    open: OpenInput;
}

interface DevMicrophone extends AudioSource {
    emitInterruption(interruption: AudioInterruption): void;
}

/** `getDevice` returns the device that the next `start` opens, or null without one. `onError` gets the cause of each `FAILED`. */
export function createDevMicrophone(getDevice: () => InputDevice | null, onError: (error: unknown) => void): DevMicrophone {
    const buffers = createEmitter<Float32Array>();
    const interruptions = createEmitter<AudioInterruption>();
    const enqueueTask = createTaskQueue();
    let closeInput: CloseInput | null = null;

    async function openStream(): Promise<AudioStartResult> {
        const device = getDevice();
        if (!device) {
            return 'NO_DEVICE';
        }
        try {
            closeInput ??= await device.open(buffers.emit);
            return 'STARTED';
        } catch (error) {
            onError(error);
            return 'FAILED';
        }
    }

    async function closeStream(): Promise<void> {
        closeInput?.();
        closeInput = null;
    }

    return {
        start: () => enqueueTask(openStream),
        stop: () => enqueueTask(closeStream),
        onBuffer: buffers.subscribe,
        onInterruption: interruptions.subscribe,
        getInputName: async () => getDevice()?.name ?? null,
        emitInterruption: interruptions.emit,
    };
}
