import { gradeCents } from '../music/grades';
import { getVoicedMs } from './gradeTotals';
import type { NoteBin } from './histogram';

/** With less time than this, a note's mean is mostly its attack, or a slur that passed through it. */
const MINIMUM_JUDGED_MS = 500;
const MAXIMUM_WEAK_NOTE_COUNT = 3;

export function isLongEnoughToJudge(bin: NoteBin): boolean {
    return getVoicedMs(bin) >= MINIMUM_JUDGED_MS;
}

/** Returns the notes whose mean lies furthest outside the tolerance, worst first. */
export function findWeakNotes(bins: readonly NoteBin[], toleranceCents: number): NoteBin[] {
    return bins
        .filter((bin) => isLongEnoughToJudge(bin) && gradeCents(bin.meanCents, toleranceCents) !== 'PURE')
        .sort((first, second) => Math.abs(second.meanCents) - Math.abs(first.meanCents))
        .slice(0, MAXIMUM_WEAK_NOTE_COUNT);
}
