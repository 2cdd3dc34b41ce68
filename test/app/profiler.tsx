import { memo, Profiler } from 'react';

/** The props of each commit inside a profiled component, by component name. */
export const commitsByComponent = new Map<string, object[]>();

/** Returns a module whose component, named after its file, reports to React's Profiler. */
export function profileComponent(path: string) {
    const actualModule = jest.requireActual(`../../src/components/${path}`);
    const name = path.split('/').pop();
    const Component = actualModule[name];

    function ProfiledComponent(props) {
        const recordCommit = () => commitsByComponent.set(name, [...(commitsByComponent.get(name) ?? []), props]);
        return (
            <Profiler id={name} onRender={recordCommit}>
                <Component {...props} />
            </Profiler>
        );
    }
    const isMemoised = typeof Component !== 'function';
    return { ...actualModule, [name]: isMemoised ? memo(ProfiledComponent) : ProfiledComponent };
}
