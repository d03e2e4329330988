// A browser scales only what is sized in `rem`.
import type * as Native from './textSize';

const POINTS_IN_A_REM = 16;

function scaled(points: number, largestScale?: number) {
  const rems = `${points / POINTS_IN_A_REM}rem`;
  const length = largestScale ? `min(${rems}, ${points * largestScale}px)` : rems;
  // React Native's types know only numbers.
  return length as unknown as number;
}

export const followingTextSize: typeof Native.followingTextSize = (style, largestScale) => ({
  fontSize: scaled(style.fontSize, largestScale),
  lineHeight: style.lineHeight && scaled(style.lineHeight, largestScale),
});

export const textLength: typeof Native.textLength = (points) => scaled(points);
