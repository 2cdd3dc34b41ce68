import type { PropsWithChildren, ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../../hooks/app/useRuntime';
import type { Runtime } from '../../state/runtime';

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
    return (
        <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>{children}</StoreProvider>
        </RuntimeContext>
    );
}
