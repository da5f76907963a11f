/** A browser remembers a script that failed until the page is loaded again. A phone has its scripts built in. */
export const reloadPage: (() => void) | undefined = undefined;
