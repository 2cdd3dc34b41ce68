import type { PropsWithChildren, ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectTakesStatus } from '../../state/takes/takesSlice';
import { loadTakes } from '../../state/takes/takeThunks';
import { ActionButton } from '../common/ActionButton';
import { LoadingView } from '../common/LoadingView';
import { MessageView } from '../common/MessageView';

/** Renders `children` once the list of takes is loaded. */
export function TakeListLoader({ children }: PropsWithChildren): ReactNode {
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectTakesStatus);
    if (status === 'LOADING') return <LoadingView label="Loading your takes…" />;
    if (status === 'READY') return children;
    return (
        <MessageView icon="alert-circle-outline" title="Your takes could not be loaded" message="Nothing has been deleted.">
            <ActionButton label="Try again" onPress={() => dispatch(loadTakes())} />
        </MessageView>
    );
}
