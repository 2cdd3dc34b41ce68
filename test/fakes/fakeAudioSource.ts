import type { AudioInterruption, AudioSource, AudioStartResult } from '../../src/services/audioSource';
import { createEmitter } from '../../src/services/emitter';

export interface FakeAudioSource extends AudioSource {
    /** Delivers `samples` synchronously. As with a microphone, samples are lost while the source is stopped. */
    emitSamples(samples: Float32Array, bufferSize?: number): void;
    emitInterruption(interruption: AudioInterruption): void;
    setStartResult(result: AudioStartResult): void;
    isRunning(): boolean;
}

export function createFakeAudioSource(): FakeAudioSource {
    const bufferEmitter = createEmitter<Float32Array>();
    const interruptionEmitter = createEmitter<AudioInterruption>();
    let startResult: AudioStartResult = 'STARTED';
    let isRunning = false;

    return {
        start: async () => {
            isRunning = startResult === 'STARTED';
            return startResult;
        },
        stop: async () => {
            isRunning = false;
        },
        onBuffer: bufferEmitter.subscribe,
        onInterruption: interruptionEmitter.subscribe,
        getInputName: async () => (startResult === 'NO_DEVICE' ? null : 'Built-in microphone'),
        emitSamples: (samples, bufferSize = 1024) => {
            for (let offset = 0; offset < samples.length && isRunning; offset += bufferSize) {
                bufferEmitter.emit(samples.slice(offset, offset + bufferSize));
            }
        },
        emitInterruption: interruptionEmitter.emit,
        setStartResult: (result) => {
            startResult = result;
        },
        isRunning: () => isRunning,
    };
}
