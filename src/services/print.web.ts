// The printout joins the page, unseen, and takes the app's place on paper. In a frame of its own
// it would have to fetch the fonts again, which fails offline.
import { contentOf, pageRule, type Printout } from '@/print/printout';
import type * as Native from './print';

export const printsBy: typeof Native.printsBy = 'print';

const IN_PLACE_OF_THE_APP = `
  @media screen { #printout { display: none } }
  @media print {
    :root { color-scheme: light }
    :root, :root > body { height: auto; margin: 0; overflow: visible; background: none }
    body > :not(#printout) { display: none !important }
  }`;

// Kept after printing, as a phone's browser lays the page out again when the paper is changed.
let takeAway: (() => void) | null = null;

function lay(printout: Printout | null) {
  takeAway?.();
  takeAway = null;
  if (!printout) return;

  const holder = Object.assign(document.createElement('div'), { id: 'printout' });
  holder.attachShadow({ mode: 'closed' }).innerHTML = contentOf(printout);
  const style = document.createElement('style');
  style.textContent = IN_PLACE_OF_THE_APP + pageRule(printout);
  document.body.append(style, holder);
  // A saved PDF is named after the page.
  const { title } = document;
  document.title = printout.title;

  takeAway = () => {
    holder.remove();
    style.remove();
    document.title = title;
  };
}

export const print: typeof Native.print = (printout) => {
  lay(printout);
  window.print();
  return Promise.resolve();
};

export const answerPrintCommand: typeof Native.answerPrintCommand = (current) => {
  const layCurrent = () => lay(current());
  window.addEventListener('beforeprint', layCurrent);
  return () => {
    window.removeEventListener('beforeprint', layCurrent);
    lay(null);
  };
};
