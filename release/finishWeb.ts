// The last step of `npm run export:web`: what Expo's export leaves to us.
import { precompress } from './precompress';
import { preloadFonts } from './preloadFonts';
import { writeServiceWorker } from './serviceWorker';

const [folder = 'dist/web'] = process.argv.slice(2);

void preloadFonts(folder)
  .then(() => writeServiceWorker(folder))
  .then(() => precompress(folder));
