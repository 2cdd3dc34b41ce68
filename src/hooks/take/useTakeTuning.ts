import { useRef, useState } from 'react';
import { pickTuningSettings, type TuningSettings } from '../../music/tuning';
import { useAppDispatch } from '../../state/hooks';
import { regradeTake } from '../../state/takes/takeThunks';
import { getTakeTuningSettings, type Take } from '../../storage/take';
import { useSnackbar } from '../app/useSnackbar';

interface TakeTuning {
    settings: TuningSettings;
    changeTuning: (changes: Partial<TuningSettings>) => void;
    /** Restores the tuning that the take was recorded with. */
    resetTuning: () => void;
}

/** A held stepper repeats faster than this, so the take is graded once, when the stepper is released. */
const REGRADE_DELAY_MS = 120;

export function useTakeTuning(take: Take): TakeTuning {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const [draftSettings, setDraftSettings] = useState<TuningSettings | null>(null);
    // It outlives the screen, so that leaving at once loses no change.
    const regradeTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
    const settings = draftSettings ?? getTakeTuningSettings(take);

    function saveTuning(tuningOverride: TuningSettings | null): void {
        clearTimeout(regradeTimeout.current);
        setDraftSettings(null);
        dispatch(regradeTake({ id: take.id, tuningOverride }))
            .unwrap()
            .catch(() => showSnackbar('The new tuning could not be saved for this take.'));
    }

    function changeTuning(changes: Partial<TuningSettings>): void {
        const changedSettings = { ...pickTuningSettings(settings), ...changes };
        setDraftSettings(changedSettings);
        clearTimeout(regradeTimeout.current);
        regradeTimeout.current = setTimeout(() => saveTuning(changedSettings), REGRADE_DELAY_MS);
    }

    return { settings, changeTuning, resetTuning: () => saveTuning(null) };
}
