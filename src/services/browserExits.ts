// The ways out of a screen that the router cannot stop: a browser's Back, reload and close.

/**
 * Has the browser ask before it unloads the app, and holds Back until `mayGoBack` agrees. Returns
 * the function that lets go. A phone has no such ways out.
 */
export const guardBrowserExits: (
  mayGoBack?: () => Promise<boolean>,
) => (() => void) | undefined = () => undefined;
