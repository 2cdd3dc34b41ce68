import { pickTuningSettings, type TuningSettings } from '../music/tuning';
import { AUDIO_EXTENSION, RETUNED_DIRECTORY } from '../storage/takePaths';

/** The name holds the tuning, so a file is found again after a relaunch and never played for another tuning. */
export function getRetunedPath(takeId: string, settings: TuningSettings): string {
    const tuningKey = Object.values(pickTuningSettings(settings)).join('-');
    return `${RETUNED_DIRECTORY}/${takeId}-${tuningKey}${AUDIO_EXTENSION}`;
}

/** Each render has its own path, because a cancelled render deletes its file after the next one has started. */
export function getPartialRetunedPath(takeId: string, renderIndex: number): string {
    return `${RETUNED_DIRECTORY}/${takeId}-${renderIndex}.partial`;
}
