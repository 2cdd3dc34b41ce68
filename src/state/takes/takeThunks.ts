import type { TuningSettings } from '../../music/tuning';
import { createAppThunk } from '../thunks';

/** Resolves once the takes are listed. Recovery continues in the background. */
export const loadTakes = createAppThunk('takes/load', async (_: void, { extra }) => {
    await extra.takeRepository.loadTakes();
    void extra.takeRepository.recoverTakes();
});

export const renameTake = createAppThunk('takes/rename', ({ id, name }: { id: string; name: string }, { extra }) =>
    extra.takeRepository.renameTake(id, name)
);

/** The store has the new tuning when `dispatch` returns, and the new grades when the thunk resolves. */
export const regradeTake = createAppThunk(
    'takes/regrade',
    ({ id, tuningOverride }: { id: string; tuningOverride: TuningSettings | null }, { extra }) =>
        extra.takeRepository.regradeTake(id, tuningOverride)
);

export const deleteTake = createAppThunk('takes/delete', (id: string, { extra }) => extra.takeRepository.deleteTake(id));
