// Makes a printout into a PDF and opens the share sheet, which can send, save or print it.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { html } from '@/print/html';
import { contentOf, MARGIN_POINTS, pageRule, type Printout } from '@/print/printout';
import { fontFiles } from '@/theme/fonts';
import { locale } from './locale';
import { shareFile } from './shareFile';

export const printsBy = 'share' as 'share' | 'print';

const PAPER_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** The web view that prints knows nothing of the app's fonts, and cannot open its files. */
async function embeddedFont([family, file]: [string, number]) {
  const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
  const data = await new File(localUri ?? uri).base64();
  return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${data}) }`;
}

export async function print(printout: Printout): Promise<void> {
  const fonts = await Promise.all(Object.entries(fontFiles).map(embeddedFont));
  // iOS takes its margins from the option below, and Android from the page rule.
  const page = Platform.OS === 'ios' ? '' : pageRule(printout);
  const head = html`<!doctype html><meta charset="utf-8" /><title>${printout.title}</title>`;
  const margin = MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    html: head.source + contentOf(printout, `${fonts.join('')} ${page} body { margin: 0 }`),
    ...PAPER_POINTS[locale.paper],
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
  });
  await shareFile(uri, printout.title, 'pdf');
}

/**
 * Until the function returned is called, a browser's own Print command prints what `current`
 * gives in place of the screen. A phone has no such command.
 */
export const answerPrintCommand: (current: () => Printout | null) => () => void = () => () =>
  undefined;
