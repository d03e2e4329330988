// Finds what is wrong with a production export, from the sources that its source maps list.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { z } from 'zod';

export const PLATFORMS = ['ios', 'android', 'web'];

const NEVER_SHIPPED = /^(dev|test|bench|release|server)\/|^(app|core|src)\/(.*\/)?__tests__\//;
/** If these are not seen, the paths are being misread, and finding no stray proves nothing. */
const ALWAYS_SHIPPED = [
  'index.ts',
  'src/startApp.tsx',
  'app/_layout.tsx',
  'core/rules/applyWrite.ts',
];

const sourceMap = z.object({ sources: z.array(z.string()) });

function bundlesIn(folder: string) {
  const names = existsSync(folder)
    ? readdirSync(folder, { recursive: true, encoding: 'utf8' })
    : [];
  return names.filter((name) => /\.(js|hbc)$/.test(name)).map((name) => join(folder, name));
}

/** Metro writes each as a path from the project's root, after a slash. */
function sourcesOf(bundle: string) {
  const { sources } = sourceMap.parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  return sources.map((source) => posix.join('.', source));
}

export function faultsOf(exportFolder: string, platform: string): string[] {
  const bundles = bundlesIn(join(exportFolder, '_expo/static/js', platform));
  if (bundles.length === 0) return ['has no bundle. Run `npm run export:all` first'];

  const unmapped = bundles.filter((bundle) => !existsSync(`${bundle}.map`));
  if (unmapped.length > 0) return unmapped.map((bundle) => `has no source map for ${bundle}`);

  const sources = bundles.flatMap(sourcesOf);
  return [
    ...sources.filter((source) => NEVER_SHIPPED.test(source)).map((source) => `holds ${source}`),
    ...ALWAYS_SHIPPED.filter((file) => !sources.includes(file)).map((file) => `lacks ${file}`),
  ];
}
