// What comes out of the printer: the text of the PDF that Chromium makes.
import { extractText } from 'unpdf';

/** Taps Print and gives each page's text, with all white space as single spaces. */
export async function printedPages({ page, tap }, format = 'A4') {
  // A test cannot work Chromium's print dialog, and no PDF can be made while it is open.
  await page.evaluate(() => {
    window.wasPrinted = false;
    window.print = () => (window.wasPrinted = true);
  });
  await tap('Print or save as PDF');
  await page.waitForFunction(() => window.wasPrinted);
  const { text } = await extractText(new Uint8Array(await page.pdf({ format })));
  return text.map((printed) => printed.replace(/\s+/g, ' '));
}
