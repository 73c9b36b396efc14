/** A browser remembers a script that failed to load until the page is loaded again. */
export const recover = (): void => location.reload();
