import { FRAME_INTERVAL_MS } from '../dsp/frames';
import { FLAT_INDEX, GRADES, PURE_INDEX, SHARP_INDEX } from '../music/grades';
import { getPitchClass, NOTE_COUNT } from '../music/pitch';
import type { GradedFrames } from './gradedFrames';
import { getVoicedMs, type GradeTotals } from './gradeTotals';

export interface IntonationTotals extends GradeTotals {
    /** Weighted by time. */
    meanCents: number;
}

/** One concert note in one octave. */
export interface NoteBin extends IntonationTotals {
    noteIndex: number;
}

/** One concert pitch class, over all octaves. */
export interface HistogramBin extends IntonationTotals {
    pitchClass: number;
}

/** Returns one bin for each note played, in ascending order. */
export function computeNoteBins({ noteIndex, cents, gradeIndex }: GradedFrames): NoteBin[] {
    const gradeCount = GRADES.length;
    const frameCounts = new Uint32Array(NOTE_COUNT * gradeCount);
    const centsSums = new Float64Array(NOTE_COUNT);
    const frameCount = noteIndex.length;
    for (let index = 0; index < frameCount; index++) {
        const note = noteIndex[index];
        if (note === 0) continue;
        frameCounts[note * gradeCount + gradeIndex[index]]++;
        centsSums[note] += cents[index];
    }

    const bins: NoteBin[] = [];
    for (let note = 0; note < NOTE_COUNT; note++) {
        const flatCount = frameCounts[note * gradeCount + FLAT_INDEX];
        const pureCount = frameCounts[note * gradeCount + PURE_INDEX];
        const sharpCount = frameCounts[note * gradeCount + SHARP_INDEX];
        const voicedCount = flatCount + pureCount + sharpCount;
        if (voicedCount === 0) continue;
        bins.push({
            noteIndex: note,
            flatMs: Math.round(flatCount * FRAME_INTERVAL_MS),
            pureMs: Math.round(pureCount * FRAME_INTERVAL_MS),
            sharpMs: Math.round(sharpCount * FRAME_INTERVAL_MS),
            meanCents: centsSums[note] / voicedCount,
        });
    }
    return bins;
}

/** Merges the bins that share a `noteIndex`, and returns them in ascending order. */
export function mergeNoteBins(bins: readonly NoteBin[]): NoteBin[] {
    const mergedByNote = new Map<number, NoteBin>();
    for (const bin of bins) {
        const merged = mergedByNote.get(bin.noteIndex);
        if (merged === undefined) {
            mergedByNote.set(bin.noteIndex, { ...bin });
        } else {
            merged.flatMs += bin.flatMs;
            merged.pureMs += bin.pureMs;
            merged.sharpMs += bin.sharpMs;
            merged.meanCents += ((bin.meanCents - merged.meanCents) * getVoicedMs(bin)) / getVoicedMs(merged);
        }
    }
    return [...mergedByNote.values()].sort((first, second) => first.noteIndex - second.noteIndex);
}

/** Returns one bin for each pitch class played, from concert C upwards. */
export function computeHistogramBins(noteBins: readonly NoteBin[]): HistogramBin[] {
    const octaveReducedBins = noteBins.map((bin) => ({ ...bin, noteIndex: getPitchClass(bin.noteIndex) }));
    return mergeNoteBins(octaveReducedBins).map(({ noteIndex, ...totals }) => ({ pitchClass: noteIndex, ...totals }));
}
