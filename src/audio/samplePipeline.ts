import { createPitchDetector, type DetectorOptions } from '../dsp/detector/pitchDetector';
import { HOP_SIZE, type MeasuredFrames } from '../dsp/frames';
import { createEmitter, type Unsubscribe } from '../services/emitter';
import { createFrameHistory, type FrameHistory } from './frameHistory';

/** One microphone buffer and the frames that it completed. */
export interface CaptureChunk {
    samples: Float32Array;
    startSampleIndex: number;
    frames: MeasuredFrames;
    startFrameIndex: number;
}

/** The detected stream. Samples and frames share one timeline: history frame `i` starts at sample `i * HOP_SIZE`. */
export interface DetectedStream {
    history: FrameHistory;
    /** Returns the `startSampleIndex` of the next chunk. */
    getNextSampleIndex(): number;
    /** `listener` runs after the chunk's frames are in `history`. */
    onChunk(listener: (chunk: CaptureChunk) => void): Unsubscribe;
    setDetectorOptions(options: DetectorOptions): void;
}

export interface SamplePipeline extends DetectedStream {
    processSamples(samples: Float32Array): void;
    /** Discards the incomplete windows, so that no frame spans a gap in the input. */
    resetDetector(): void;
}

/** Imports nothing from React Native, so that it can be timed on a bare Hermes. */
export function createSamplePipeline(): SamplePipeline {
    const history = createFrameHistory();
    const chunkEmitter = createEmitter<CaptureChunk>();
    let detectorOptions: DetectorOptions | undefined;
    let detector = createPitchDetector();
    let nextSampleIndex = 0;

    return {
        history,
        getNextSampleIndex: () => nextSampleIndex,
        onChunk: chunkEmitter.subscribe,
        setDetectorOptions: (options) => {
            detectorOptions = options;
            detector.setOptions(options);
        },
        processSamples: (samples) => {
            const frames = detector.processSamples(samples);
            const chunk = { samples, startSampleIndex: nextSampleIndex, frames, startFrameIndex: history.getEndIndex() };
            nextSampleIndex += samples.length;
            history.append(frames);
            chunkEmitter.emit(chunk);
        },
        resetDetector: () => {
            detector = createPitchDetector(detectorOptions);
            nextSampleIndex = history.getEndIndex() * HOP_SIZE;
        },
    };
}
