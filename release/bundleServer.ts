// Bundles the server and the operator's command, with their libraries, so that they need only Node.
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { engines, name, version } from '../package.json';

const SCRIPTS = { start: 'node server/main.js', pro: 'node server/pro.js' };

export async function bundleServer(release: string) {
  const outdir = join(release, 'server');
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: { main: 'server/main.ts', pro: 'server/pro/main.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // `pg` loads this only when asked for its native binding.
    external: ['pg-native'],
  });
  await cp('server/db/migrations', join(outdir, 'migrations'), { recursive: true });
  await cp('.env.example', join(release, '.env.example'));
  const manifest = { name, version, private: true, engines, scripts: SCRIPTS };
  await writeFile(join(release, 'package.json'), JSON.stringify(manifest, null, 2));
}
