const nothing = () => undefined;

/** A phone gets new content through its app store, which never interrupts a running app. */
export const watchForUpdates = (): (() => void) => nothing;

export const holdUpdates = (): (() => void) => nothing;
