import { SAMPLE_RATE_HZ } from '../../src/dsp/frames';

/** Opens the file dialog, and resolves to null if it is cancelled. Needs a user gesture. */
export function pickAudioFile(): Promise<File | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = '.wav,audio/*';
        input.onchange = () => resolve(input.files?.[0] ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    });
}

/** Returns the first channel, resampled to `SAMPLE_RATE_HZ`. */
export async function decodeAudioFile(file: File): Promise<Float32Array> {
    const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
    try {
        const buffer = await context.decodeAudioData(await file.arrayBuffer());
        return buffer.getChannelData(0);
    } catch (cause) {
        throw new Error(`${file.name} is not an audio file that this browser can decode`, { cause });
    }
}
