import { UNVOICED_HZ } from '../../src/dsp/frames';
import { computeCents } from '../../src/music/pitch';

const GROSS_ERROR_CENTS = 50;

export interface DetectedTrack {
    referenceHz: Float32Array;
    detectedHz: Float32Array;
}

export interface Score {
    /** Frames whose reference pitch is in the scored range. */
    frameCount: number;
    /** Those of them that got a pitch. */
    detectedCount: number;
    /** 1 when there is no frame to detect. */
    recall: number;
    /** Fraction of the detected frames that are more than 50 cents off. */
    grossErrorRate: number;
    medianErrorCents: number;
}

/** Scores the frames whose reference pitch is in [`minimumHz`, `maximumHz`]. */
export function scoreTracks(tracks: DetectedTrack[], minimumHz: number, maximumHz: number): Score {
    let frameCount = 0;
    const errorsCents: number[] = [];
    for (const { referenceHz, detectedHz } of tracks) {
        referenceHz.forEach((expectedHz, index) => {
            if (expectedHz < minimumHz || expectedHz > maximumHz) return;
            frameCount++;
            if (detectedHz[index] !== UNVOICED_HZ) errorsCents.push(Math.abs(computeCents(detectedHz[index], expectedHz)));
        });
    }
    errorsCents.sort((first, second) => first - second);
    const detectedCount = errorsCents.length;
    const grossErrorCount = errorsCents.filter((errorCents) => errorCents > GROSS_ERROR_CENTS).length;
    return {
        frameCount,
        detectedCount,
        recall: frameCount > 0 ? detectedCount / frameCount : 1,
        grossErrorRate: detectedCount > 0 ? grossErrorCount / detectedCount : 0,
        medianErrorCents: errorsCents[Math.floor(detectedCount / 2)] ?? 0,
    };
}
