import { useCallback } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { deleteTake } from '../../state/takes/takeThunks';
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
