import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './services/services';
import { createRuntime } from './state/runtime';

export function registerApp(services: Services): void {
    const runtime = createRuntime(services);
    registerRootComponent(() => <App runtime={runtime} />);
}
