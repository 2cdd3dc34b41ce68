import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type GradedFrames, gradeFrames } from '../../analysis/gradedFrames';
import type { MeasuredFrames } from '../../dsp/frames';
import { createTuning, isSameTuning } from '../../music/tuning';
import { getTakeTuningSettings, type Take } from '../../storage/take';
import { useRuntime } from '../app/useRuntime';

/** Loads the take's frames once, and grades them again whenever its tuning changes. */
export function useGradedFrames(take: Take): GradedFrames | 'LOADING' | 'FAILED' {
    const { takeRepository } = useRuntime();
    const [frames, setFrames] = useState<MeasuredFrames | 'LOADING' | 'FAILED'>('LOADING');
    const takeSettings = getTakeTuningSettings(take);
    const [gradedSettings, setGradedSettings] = useState(takeSettings);
    if (!isSameTuning(takeSettings, gradedSettings)) setGradedSettings(takeSettings);

    const loadFrames = useEffectEvent(() => takeRepository.loadFrames(take));
    useEffect(() => {
        loadFrames().then(setFrames, () => setFrames('FAILED'));
    }, []);

    return useMemo(
        () => (typeof frames === 'string' ? frames : gradeFrames(frames, createTuning(gradedSettings))),
        [frames, gradedSettings]
    );
}
