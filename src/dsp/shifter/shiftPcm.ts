import { crossfadeBlock, extrapolateSample, resampleBlock } from './resample';
import { interpolatePeriod, interpolateRatio, type ShiftTrack } from './shiftTrack';

export interface PcmSource {
    sampleCount: number;
    readPcm(startIndex: number, count: number): Int16Array;
}

/** 5.8 ms. The ratio is constant within a block, and a crossfade lasts one block. */
export const BLOCK_SIZE = 256;

/** Above one half, so that a splice is not undone by the next block. */
const SPLICE_THRESHOLD_PERIODS = 0.6;

/** 23 ms. Reached only while no period is known, because the splice threshold at 40 Hz is 662 samples. */
const MAXIMUM_DRIFT = 1024;

/** Input needed on each side of a chunk: the largest drift, with room for a block's own drift and a splice at the end. */
const INPUT_MARGIN = 2 * MAXIMUM_DRIFT;

/** A block starts reading at least this far before the end, so that it and the next crossfade stay inside the audio. */
const END_MARGIN = 3 * BLOCK_SIZE;

/** Returns `count` samples from `startIndex`, padded with zeros outside the audio. */
function readPaddedPcm(source: PcmSource, startIndex: number, count: number): Int16Array {
    const pcm = new Int16Array(count);
    const firstIndex = Math.max(0, startIndex);
    const endIndex = Math.min(source.sampleCount, startIndex + count);
    const paddingCount = firstIndex - startIndex;
    pcm.set(source.readPcm(firstIndex, endIndex - firstIndex), paddingCount);
    // A take can start in the middle of a note, and interpolation after its first sample reads the one before it.
    if (paddingCount > 0) pcm[paddingCount - 1] = extrapolateSample(pcm[paddingCount], pcm[paddingCount + 1]);
    return pcm;
}

/** Returns `drift` less the whole number of periods, usually none, that keeps it near zero and at most `driftLimit`. */
function spliceDrift(drift: number, period: number | null, driftLimit: number): number {
    if (period === null) return Math.abs(drift) > MAXIMUM_DRIFT || drift > driftLimit ? 0 : drift;
    const periodCount = Math.abs(drift) > SPLICE_THRESHOLD_PERIODS * period ? Math.round(drift / period) : 0;
    return drift - period * Math.max(periodCount, Math.ceil((drift - driftLimit) / period));
}

/**
 * Yields `source` shifted along `track`, in chunks of `blocksPerChunk` blocks that add up to its length.
 *
 * Resampling changes the pitch, and makes the read position drift from the write position. A splice moves the read
 * position back by whole periods under a crossfade, which restores the timing and keeps the waveform in phase.
 */
export function* shiftPcm(source: PcmSource, track: ShiftTrack, blocksPerChunk: number): Generator<Int16Array> {
    const { sampleCount } = source;
    const chunkSize = blocksPerChunk * BLOCK_SIZE;
    const outgoingBlock = new Int16Array(BLOCK_SIZE);
    let drift = 0;

    for (let chunkStart = 0; chunkStart < sampleCount; chunkStart += chunkSize) {
        const outputSize = Math.min(chunkSize, sampleCount - chunkStart);
        const input = readPaddedPcm(source, chunkStart - INPUT_MARGIN, outputSize + 2 * INPUT_MARGIN);
        const output = input.slice(INPUT_MARGIN, INPUT_MARGIN + outputSize);

        for (let offset = 0; offset < outputSize; offset += BLOCK_SIZE) {
            const blockStart = chunkStart + offset;
            const writeCentre = blockStart + BLOCK_SIZE / 2;
            const writeRatio = interpolateRatio(track, writeCentre);
            const isCopy = drift === 0 && (writeRatio === null || writeRatio === 1);
            if (isCopy) continue;

            // The first block after a shifted passage keeps these values, and so crossfades back to the input.
            let ratio = 1;
            let splicedDrift = 0;
            if (writeRatio !== null) {
                const readCentre = writeCentre + drift;
                ratio = interpolateRatio(track, readCentre) ?? writeRatio;
                splicedDrift = spliceDrift(drift, interpolatePeriod(track, readCentre), sampleCount - END_MARGIN - blockStart);
            }

            const block = output.subarray(offset, offset + BLOCK_SIZE);
            resampleBlock(input, INPUT_MARGIN + offset, splicedDrift, ratio, block);
            if (splicedDrift !== drift) {
                resampleBlock(input, INPUT_MARGIN + offset, drift, ratio, outgoingBlock);
                crossfadeBlock(outgoingBlock, block);
            }
            drift = splicedDrift + (ratio - 1) * BLOCK_SIZE;
        }
        yield output;
    }
}
