// Names the fonts in the page, so that a browser fetches them beside the script and not after it.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

const linkTo = (name: string) =>
  `<link rel="preload" as="font" crossorigin href="/${name.replaceAll(sep, '/')}" />`;

export async function preloadFonts(folder: string) {
  const names = await readdir(folder, { recursive: true });
  const links = names.filter((name) => name.endsWith('.ttf')).map(linkTo);
  const page = join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${links.join('')}</head>`));
}
