import type { Score } from './scoring';

const MINIMUM_RECALL = 0.986;

export interface CorpusScores {
    centline: Score;
    pitchy: Score;
    /** Frames above the default range, with the default options. */
    aboveRange: Score;
    /** The same frames, with the piccolo's upper limit. */
    piccolo: Score;
}

/** Returns the description of each accuracy target that the scores miss. */
export function findMissedTargets({ centline, pitchy, aboveRange, piccolo }: CorpusScores): string[] {
    const targets: [description: string, isMet: boolean][] = [
        ['recall of at least 98.6%', centline.frameCount > 0 && centline.recall >= MINIMUM_RECALL],
        ["at most half of pitchy's gross errors", centline.grossErrorRate <= pitchy.grossErrorRate / 2],
        ["a median error no worse than pitchy's", centline.medianErrorCents <= pitchy.medianErrorCents],
        ['no pitch above the default range', aboveRange.detectedCount === 0],
        ["correct pitches up to the piccolo's limit", piccolo.recall >= MINIMUM_RECALL && piccolo.grossErrorRate === 0],
    ];
    return targets.filter(([, isMet]) => !isMet).map(([description]) => description);
}
