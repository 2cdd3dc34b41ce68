import { formatNoteName } from '../../music/noteNames';
import { getPitchClass } from '../../music/pitch';
import type { Target, Tuning } from '../../music/tuning';
import type { PitchRange } from './pitchRange';

/** A note of the scale, at its tempered pitch. */
export interface Lane {
    noteIndex: number;
    pitch: number;
    /** Null where a label would overlap a more important one. */
    label: string | null;
}

const LABEL_SPACING_PX = 15;

/** Closer lanes merge into a grey area, so only the labelled ones are kept. */
const LANE_SPACING_PX = 6;

/** Lanes this far outside the range slide into view while the range eases. */
const OVERSCAN_FRACTION = 0.3;

/** Semitones above the tonic: the tonic, its triads, the rest of the major scale, then the others. */
const DEGREES_BY_PRIORITY = [0, 7, 4, 9, 2, 5, 11, 3, 10, 8, 6, 1];

export function computeLanes({ targets, settings }: Tuning, { lowPitch, highPitch }: PitchRange, height: number): Lane[] {
    const pxPerSemitone = height / (highPitch - lowPitch);
    const overscan = (highPitch - lowPitch) * OVERSCAN_FRACTION;
    const nearbyTargets = targets.filter(({ pitch }) => pitch >= lowPitch - overscan && pitch <= highPitch + overscan);

    const labelSemitones = LABEL_SPACING_PX / pxPerSemitone;
    const getPriority = ({ noteIndex }: Target): number => DEGREES_BY_PRIORITY.indexOf(getPitchClass(noteIndex - settings.tonic));
    const labelledTargets: Target[] = [];
    for (const target of [...nearbyTargets].sort((first, second) => getPriority(first) - getPriority(second))) {
        const isOnEdge = [lowPitch, highPitch].some((edgePitch) => Math.abs(target.pitch - edgePitch) < labelSemitones / 2);
        const hasRoom = labelledTargets.every(({ pitch }) => Math.abs(pitch - target.pitch) >= labelSemitones);
        if (hasRoom && !isOnEdge) labelledTargets.push(target);
    }

    return nearbyTargets
        .filter((target) => pxPerSemitone >= LANE_SPACING_PX || labelledTargets.includes(target))
        .map((target) => ({
            noteIndex: target.noteIndex,
            pitch: target.pitch,
            label: labelledTargets.includes(target) ? formatNoteName(target.noteIndex, settings) : null,
        }));
}
