/** Lets audio buffers, touches and renders run between two steps of a long job. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
