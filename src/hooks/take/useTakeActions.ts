import { useCallback } from 'react';
import type { TuningSettings } from '../../music/tuning';
import { useAppDispatch } from '../../state/hooks';
import { deleteTake, regradeTake } from '../../state/takes/takeThunks';
import type { Take } from '../../storage/take';
import { useConfirmation } from '../app/useConfirmation';
import { useSnackbar } from '../app/useSnackbar';

/** Returns a function that asks for confirmation, deletes the take and reports the result. */
export function useDeleteTake(): (take: Take) => void {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const showSnackbar = useSnackbar();

    return useCallback(
        ({ id, name }) =>
            requestConfirmation({
                title: 'Delete this take?',
                message: `“${name}” and its recording will be removed from this phone. This cannot be undone.`,
                actionLabel: 'Delete',
                onConfirm: () =>
                    dispatch(deleteTake(id))
                        .unwrap()
                        .then(
                            () => showSnackbar('Take deleted'),
                            () => showSnackbar('The take could not be deleted. Try again.')
                        ),
            }),
        [dispatch, requestConfirmation, showSnackbar]
    );
}

/** Returns a function that saves another tuning for the take; null restores the one it was recorded with. */
export function useRegradeTake(takeId: string): (tuningOverride: TuningSettings | null) => void {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    return (tuningOverride) => {
        dispatch(regradeTake({ id: takeId, tuningOverride }))
            .unwrap()
            .catch(() => showSnackbar('The new tuning could not be saved for this take.'));
    };
}
