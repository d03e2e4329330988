// The window sizes, themes and text sizes that a screen is seen in.
export const USUAL = { width: 390, height: 844 };
export const NARROW = { width: 320, height: 568 };
export const WIDE = { width: 1280, height: 720 };

export async function show(page, { width, height, colorScheme = 'dark', textPercent = 100 }) {
  await Promise.all([page.setViewportSize({ width, height }), page.emulateMedia({ colorScheme })]);
  await page.evaluate(async (percent) => {
    // What a browser's font size setting changes.
    document.documentElement.style.fontSize = `${percent}%`;
    // A frame to be measured, and two to be drawn at that size.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    // Buttons fade to their new colours.
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish();
  }, textPercent);
}
