import { type MeasuredFrames, SAMPLE_RATE_HZ, UNVOICED_HZ } from '../dsp/frames';
import type { FileDirectory } from '../services/fileStorage';
import { getByteView, getTypedView } from './byteViews';
import { runOrClose } from './fileAccess';

/** "CLFR", then the format version as a 32-bit integer. */
const HEADER = Uint8Array.of(0x43, 0x4c, 0x46, 0x52, 1, 0, 0, 0);

/** A frame is `freqHz`, then `rmsDb`. */
const VALUES_PER_FRAME = 2;
const BYTES_PER_FRAME = VALUES_PER_FRAME * Float32Array.BYTES_PER_ELEMENT;

// Far outside the detector's output, so only damaged bytes exceed them.
const MINIMUM_FREQUENCY_HZ = 20;
const MAXIMUM_FREQUENCY_HZ = SAMPLE_RATE_HZ / 2;
const MINIMUM_RMS_DB = -200;
const MAXIMUM_RMS_DB = 100;

export class FrameFormatError extends Error {
    override name = 'FrameFormatError';
}

export interface FrameWriter {
    appendFrames(frames: MeasuredFrames): void;
    close(): void;
}

export function getFrameFileSize(frameCount: number): number {
    return HEADER.length + frameCount * BYTES_PER_FRAME;
}

function interleaveFrames({ freqHz, rmsDb }: MeasuredFrames): Float32Array {
    const frameCount = freqHz.length;
    const values = new Float32Array(frameCount * VALUES_PER_FRAME);
    for (let index = 0; index < frameCount; index++) {
        values[index * VALUES_PER_FRAME] = freqHz[index];
        values[index * VALUES_PER_FRAME + 1] = rmsDb[index];
    }
    return values;
}

/** Returns the complete frames, also of a truncated file. Throws `FrameFormatError` for a wrong header or an impossible value. */
export function decodeFrames(bytes: Uint8Array): MeasuredFrames {
    if (!HEADER.every((byte, index) => byte === bytes[index])) {
        throw new FrameFormatError(
            `Sidecar header must be [${HEADER.join()}], received [${bytes.subarray(0, HEADER.length).join()}]`
        );
    }
    const values = getTypedView<Float32Array>(bytes.subarray(HEADER.length), Float32Array);
    const frameCount = Math.floor(values.length / VALUES_PER_FRAME);
    const freqHz = new Float32Array(frameCount);
    const rmsDb = new Float32Array(frameCount);
    for (let index = 0; index < frameCount; index++) {
        const frequencyHz = values[index * VALUES_PER_FRAME];
        const levelDb = values[index * VALUES_PER_FRAME + 1];
        const isFrequencyValid =
            (frequencyHz >= MINIMUM_FREQUENCY_HZ && frequencyHz <= MAXIMUM_FREQUENCY_HZ) || frequencyHz === UNVOICED_HZ;
        const isLevelValid = levelDb >= MINIMUM_RMS_DB && levelDb <= MAXIMUM_RMS_DB;
        if (!isFrequencyValid || !isLevelValid) {
            throw new FrameFormatError(`Sidecar frame ${index} is out of range: freqHz ${frequencyHz}, rmsDb ${levelDb}`);
        }
        freqHz[index] = frequencyHz;
        rmsDb[index] = levelDb;
    }
    return { freqHz, rmsDb };
}

/** Appends after the first `storedFrameCount` frames of the file at `path`. With 0, replaces the file. */
export function openFrameWriter(directory: FileDirectory, path: string, storedFrameCount = 0): FrameWriter {
    const isNewFile = storedFrameCount === 0;
    const file = isNewFile ? directory.createFile(path) : directory.openFile(path);
    if (isNewFile) runOrClose(file, () => file.writeBytes(0, HEADER));
    let frameCount = storedFrameCount;
    return {
        appendFrames: (frames) => {
            if (frames.freqHz.length === 0) return;
            file.writeBytes(getFrameFileSize(frameCount), getByteView(interleaveFrames(frames)));
            frameCount += frames.freqHz.length;
        },
        close: () => file.close(),
    };
}
