// The second half of `npm run build`: the server, beside the web app in `dist`.
import { bundleServer } from './server';

void bundleServer('dist');
