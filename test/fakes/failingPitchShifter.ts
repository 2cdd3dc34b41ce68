import type { PitchShifter } from '../../src/audio/pitchShifter';

export function createFailingPitchShifter(): PitchShifter {
    return { render: (take) => Promise.reject(new Error(`Simulated render failure for take ${take.id}`)) };
}
