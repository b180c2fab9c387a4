/** Lets touch events and rendering run, which a chain of resolved promises would not. */
export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}
