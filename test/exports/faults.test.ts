// The export check can fail, in each way that it should.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { faultsOf } from './faults';

const APP = ['/index.ts', '/src/startApp.tsx', '/app/_layout.tsx', '/core/rules/applyWrite.ts'];

/** One bundle for each list of sources. Null makes a bundle with no map. */
function webExport(...bundles: (string[] | null)[]) {
  const root = mkdtempSync(join(tmpdir(), 'tuckwell-export-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const folder = join(root, '_expo/static/js/web');
  mkdirSync(folder, { recursive: true });
  bundles.forEach((sources, index) => {
    writeFileSync(join(folder, `${index}.js`), '');
    if (sources) writeFileSync(join(folder, `${index}.js.map`), JSON.stringify({ sources }));
  });
  return root;
}

test("passes the app, and a library's own dev folder", () => {
  expect(faultsOf(webExport([...APP, '/node_modules/a/dev/b.js']), 'web')).toEqual([]);
});

test.each(['dev/api.ts', 'test/a.ts', 'bench/a.ts', 'server/main.ts', 'core/__tests__/home.ts'])(
  'finds %s in any chunk',
  (file) => expect(faultsOf(webExport(APP, [`/${file}`]), 'web')).toEqual([`holds ${file}`]),
);

test('does not pass what it cannot see', () => {
  expect(faultsOf(webExport(APP), 'ios')).toEqual([expect.stringContaining('no bundle')]);
  expect(faultsOf(webExport(APP, null), 'web')).toEqual([expect.stringContaining('no source map')]);
  const misread = APP.map((source) => `/elsewhere${source}`);
  expect(faultsOf(webExport(misread), 'web')).toContain('lacks index.ts');
});
