// Writes the service worker that keeps a copy of the web app, so that it opens with no connection.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The default leaves out any `node_modules`, and Expo exports the fonts under that name.
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    // The server's own pages, such as the way to Apple and Google.
    navigateFallbackDenylist: [/^\/(auth|health|\.well-known)\b/],
    // A new version takes over at once, so that the next start has it however many tabs are open.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: join(folder, 'sw.js'),
  });
  // Such as a file left out for its size, which the app would then lack offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
