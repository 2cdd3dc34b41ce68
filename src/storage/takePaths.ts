/** In the document directory. */
export const AUDIO_DIRECTORY = 'takes';
export const AUDIO_EXTENSION = '.wav';
export const TOMBSTONE_EXTENSION = '.deleted';

/** In the cache directory. The name of each file starts with its take's id. */
export const RETUNED_DIRECTORY = 'retuned';

export function getAudioPath(takeId: string): string {
    return `${AUDIO_DIRECTORY}/${takeId}${AUDIO_EXTENSION}`;
}

/** A delete first renames the audio to this path, so that recovery can tell an interrupted delete from lost audio. */
export function getTombstonePath(takeId: string): string {
    return `${AUDIO_DIRECTORY}/${takeId}${TOMBSTONE_EXTENSION}`;
}

// Each format version has its own directory, so a release never overwrites the files of a later one.

export function getFramesPath(takeId: string): string {
    return `frames/v1/${takeId}.bin`;
}

export function getSummaryPath(takeId: string): string {
    return `summaries/v1/${takeId}.bin`;
}
