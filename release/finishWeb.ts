// The last step of `npm run export:web`: what Expo's export leaves to us.
import { precompress } from './precompress';

void precompress(process.argv[2] ?? 'dist/web');
