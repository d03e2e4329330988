// A phone app is installed and updated by its store.
export const startWebApp = (): void => undefined;
