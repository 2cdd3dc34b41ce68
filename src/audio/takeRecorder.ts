import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { FileStorage } from '../services/fileStorage';
import type { Settings } from '../storage/settings';
import type { Take } from '../storage/take';
import type { TakeRepository, TakeWriter } from '../storage/takeRepository';
import type { AudioCapture, StreamEndReason } from './audioCapture';
import type { CaptureChunk } from './samplePipeline';
import { createTakeTimeline, type TakeChunk, type TakeTimeline } from './takeTimeline';

export const MAXIMUM_TAKE_MS = 10 * 60_000;

const MINIMUM_FREE_BYTES_TO_START = 50_000_000;
/** Leaves room to save the take's record and summary. */
const MINIMUM_FREE_BYTES_TO_CONTINUE = 5_000_000;
const FREE_SPACE_CHECK_INTERVAL_MS = 1000;

export type RecordingStartResult = 'STARTED' | 'LOW_STORAGE' | 'FAILED';
export type StopReason = StreamEndReason | 'SILENCE' | 'TIME_LIMIT' | 'LOW_STORAGE' | 'WRITE_FAILED';

export interface RecordingProgress {
    takeName: string;
    /** The take's first frame in `capture.history`. It is past the history's end until the first window is complete. */
    startFrameIndex: number;
    elapsedMs: number;
    /** Null when the silence timeout is off. */
    silenceRemainingMs: number | null;
}

export interface RecordingResult {
    /** Null when no sample was recorded. */
    take: Take | null;
    reason: StopReason;
}

export interface TakeRecorder {
    /**
     * Records from the moment of the call. The result is `FAILED` unless the capture is `RUNNING`. A call during a recording
     * returns that recording's result. Each recording that is `STARTED` ends in exactly one `onFinish`; any other, in none.
     */
    startRecording(settings: Settings): Promise<RecordingStartResult>;
    stopRecording(): void;
    /** Returns null until the recording is `STARTED`, and from the moment that it stops. */
    getProgress(): RecordingProgress | null;
    onFinish(listener: (result: RecordingResult) => void): Unsubscribe;
}

interface TakeRecorderDependencies {
    capture: Pick<AudioCapture, 'getStatus' | 'getNextSampleIndex' | 'onChunk' | 'onStreamEnd'>;
    takeRepository: Pick<TakeRepository, 'beginTake'>;
    fileStorage: Pick<FileStorage, 'getFreeBytes'>;
}

interface Recording {
    timeline: TakeTimeline;
    /** Null while `beginTake` is pending. */
    writer: TakeWriter | null;
    unwrittenChunks: TakeChunk[];
    writtenSampleCount: number;
    lastFreeSpaceCheckMs: number;
    stopReason: StopReason | null;
    subscriptions: Unsubscribe[];
}

export function createTakeRecorder({ capture, takeRepository, fileStorage }: TakeRecorderDependencies): TakeRecorder {
    const finishEmitter = createEmitter<RecordingResult>();
    let active: { recording: Recording; startResult: Promise<RecordingStartResult> } | null = null;

    async function startRecording(settings: Settings): Promise<RecordingStartResult> {
        if (active) return active.startResult;
        if (capture.getStatus() !== 'RUNNING') return 'FAILED';
        if (fileStorage.getFreeBytes() < MINIMUM_FREE_BYTES_TO_START) return 'LOW_STORAGE';
        const recording: Recording = {
            timeline: createTakeTimeline(capture.getNextSampleIndex(), MAXIMUM_TAKE_MS, settings),
            writer: null,
            unwrittenChunks: [],
            writtenSampleCount: 0,
            lastFreeSpaceCheckMs: 0,
            stopReason: null,
            subscriptions: [
                capture.onChunk((chunk) => handleChunk(recording, chunk)),
                capture.onStreamEnd((reason) => endRecording(recording, reason)),
            ],
        };
        active = { recording, startResult: openWriter(recording, settings) };
        return active.startResult;
    }

    async function openWriter(recording: Recording, settings: Settings): Promise<RecordingStartResult> {
        try {
            recording.writer = await takeRepository.beginTake(settings);
        } catch {
            endRecording(recording, 'WRITE_FAILED');
            return 'FAILED';
        }
        flushRecording(recording);
        return 'STARTED';
    }

    function handleChunk(recording: Recording, chunk: CaptureChunk): void {
        recording.unwrittenChunks.push(recording.timeline.consumeChunk(chunk));
        const reachedLimit = checkLimits(recording);
        if (reachedLimit) detachRecording(recording, reachedLimit);
        flushRecording(recording);
    }

    function checkLimits(recording: Recording): StopReason | null {
        const { timeline } = recording;
        if (timeline.isFull()) return 'TIME_LIMIT';
        if (timeline.getSilenceRemainingMs() === 0) return 'SILENCE';
        if (timeline.getElapsedMs() - recording.lastFreeSpaceCheckMs < FREE_SPACE_CHECK_INTERVAL_MS) return null;
        recording.lastFreeSpaceCheckMs = timeline.getElapsedMs();
        return fileStorage.getFreeBytes() < MINIMUM_FREE_BYTES_TO_CONTINUE ? 'LOW_STORAGE' : null;
    }

    function endRecording(recording: Recording, reason: StopReason): void {
        detachRecording(recording, reason);
        flushRecording(recording);
    }

    /** Disconnects `recording` from the capture and from `stopRecording`. Of several reasons, the first one stays. */
    function detachRecording(recording: Recording, reason: StopReason): void {
        if (recording.stopReason) return;
        recording.stopReason = reason;
        recording.subscriptions.forEach((unsubscribe) => unsubscribe());
        active = null;
    }

    /** Once the writer exists, writes the unwritten chunks, and closes the files if the recording has stopped. */
    function flushRecording(recording: Recording): void {
        const { writer } = recording;
        if (!writer) return;
        try {
            for (const { samples, frames } of recording.unwrittenChunks.splice(0)) {
                writer.append(samples, frames);
                recording.writtenSampleCount += samples.length;
            }
        } catch {
            detachRecording(recording, 'WRITE_FAILED');
        }
        const reason = recording.stopReason;
        if (reason) {
            const savedTake = recording.writtenSampleCount > 0 ? writer.finish() : discardTake(writer);
            void savedTake.then((take) => finishEmitter.emit({ take, reason }));
        }
    }

    function stopRecording(): void {
        if (active) endRecording(active.recording, 'USER');
    }

    function getProgress(): RecordingProgress | null {
        if (!active?.recording.writer) return null;
        const { timeline, writer } = active.recording;
        return {
            takeName: writer.take.name,
            startFrameIndex: timeline.startFrameIndex,
            elapsedMs: timeline.getElapsedMs(),
            silenceRemainingMs: timeline.getSilenceRemainingMs(),
        };
    }

    return { startRecording, stopRecording, getProgress, onFinish: finishEmitter.subscribe };
}

async function discardTake(writer: TakeWriter): Promise<null> {
    // After a failed discard, recovery at the next launch offers the empty take for deletion.
    await writer.discard().catch(() => undefined);
    return null;
}
