/** Runs `task` after every earlier task has settled. A task that awaits a later one never finishes. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
    let lastTask: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => undefined);
        return result;
    };
}
