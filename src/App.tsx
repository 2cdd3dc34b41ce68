import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { RuntimeProvider } from './components/app/RuntimeProvider';
import type { Runtime } from './state/runtime';

const routeContext = require.context('../app');

export function App({ runtime }: { runtime: Runtime }): ReactElement {
    return (
        <RuntimeProvider runtime={runtime}>
            <ExpoRoot context={routeContext} />
        </RuntimeProvider>
    );
}
