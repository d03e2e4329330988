// The first step of `npm run build`: the server, into `dist`.
import { bundleServer } from './bundleServer';

void bundleServer('dist');
