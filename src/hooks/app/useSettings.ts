import { useCallback, useMemo } from 'react';
import { createTuning, isSameTuning, type Tuning } from '../../music/tuning';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings, updateSettings } from '../../state/settings/settingsSlice';
import type { Settings } from '../../storage/settings';
import { useSnackbar } from './useSnackbar';

export function useSettings(): Settings {
    return useAppSelector(selectSettings);
}

/** Returns the live tuning. Its identity changes only when a tuning setting does. */
export function useTuning(): Tuning {
    const settings = useAppSelector(selectSettings, isSameTuning);
    return useMemo(() => createTuning(settings), [settings]);
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    return useCallback(
        (changes) => {
            dispatch(updateSettings(changes))
                .unwrap()
                .catch(() => showSnackbar('This setting could not be saved. It applies until you close Centline.'));
        },
        [dispatch, showSnackbar]
    );
}
