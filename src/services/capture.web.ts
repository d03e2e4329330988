// In a browser view-shot redraws the view with html2canvas, which is large, and so is loaded apart.
import { PixelRatio, type View } from 'react-native';
import type * as Native from './capture';

// html2canvas places things by whole points. Drawn at twice the size and halved, the picture is as
// sharp at a pixel ratio of 2.625 as at 1.
const OVERSAMPLING = 2;

const pointsFor = (pixels: number) => Math.ceil((pixels * OVERSAMPLING) / PixelRatio.get());

export const layoutFor: typeof Native.layoutFor = ({ width, height }) => ({
  width: pointsFor(width),
  height: pointsFor(height),
});

const loadViewShot = () => import('react-native-view-shot');

/** html2canvas first copies the whole page, with every screen behind this one, unless told not to. */
function ignoreAllBut(element: Element) {
  const parent = element.parentElement;
  if (!parent || element === document.body) return;
  for (const child of parent.children)
    child.toggleAttribute('data-html2canvas-ignore', child !== element);
  ignoreAllBut(parent);
}

async function draw(view: View, pixels: Native.Size) {
  const { captureRef } = await loadViewShot();
  if (view instanceof Element) ignoreAllBut(view);
  return captureRef({ current: view }, { format: 'png', result: 'data-uri', ...pixels });
}

const pictures = new WeakMap<View, Promise<string>>();

export const capture: typeof Native.capture = (view, pixels) => {
  const picture = pictures.get(view) ?? draw(view, pixels);
  pictures.set(view, picture);
  picture.catch(() => pictures.delete(view));
  return picture;
};

/** A browser opens its share sheet only just after a tap, so the picture must be ready by then. */
export const captureAhead: typeof Native.captureAhead = (view, pixels) =>
  void capture(view, pixels);

export const preloadCapture: typeof Native.preloadCapture = () =>
  // If it fails, `capture` tries again and says so.
  void loadViewShot().catch(() => undefined);
