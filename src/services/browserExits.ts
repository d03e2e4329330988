// The ways out of a screen that the router cannot stop: a browser's Back, reload and close.

/** Holds them until `mayLeave` agrees, and returns the function that lets go. A phone has none. */
export const guardBrowserExits: (
  mayLeave: () => Promise<boolean>,
) => (() => void) | undefined = () => undefined;
