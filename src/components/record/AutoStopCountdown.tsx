import type { ReactElement } from 'react';
import { MAXIMUM_TAKE_MS } from '../../audio/takeRecorder';
import { useRecordingClock } from '../../hooks/live/useRecordingClock';
import { Pill } from '../common/Pill';

const SILENCE_COUNTDOWN_SEC = 3;
const LIMIT_COUNTDOWN_SEC = 30;

/** Warns in the last seconds before silence or the length limit stops the recording. */
export function AutoStopCountdown(): ReactElement | null {
    const { elapsedSec, silenceRemainingSec } = useRecordingClock();
    const limitRemainingSec = MAXIMUM_TAKE_MS / 1000 - elapsedSec;

    if (silenceRemainingSec !== null && silenceRemainingSec <= Math.min(SILENCE_COUNTDOWN_SEC, limitRemainingSec)) {
        return (
            <Pill
                label={`Silence · stops in ${silenceRemainingSec} s`}
                icon="volume-off"
                color="onPrimary"
                backgroundColor="primary"
            />
        );
    }
    if (limitRemainingSec <= LIMIT_COUNTDOWN_SEC) {
        return (
            <Pill
                label={`10-minute limit · stops in ${limitRemainingSec} s`}
                icon="timer-sand"
                color="onRecord"
                backgroundColor="record"
            />
        );
    }
    return null;
}
