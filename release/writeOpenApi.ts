// `npm run openapi`
import { writeFile } from 'node:fs/promises';
import { describeApi, OPEN_API_FILE } from './openApi';

void describeApi().then((api) => writeFile(OPEN_API_FILE, `${JSON.stringify(api, null, 2)}\n`));
