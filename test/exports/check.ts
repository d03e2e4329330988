// `npm run test:exports`: fails unless each platform's export holds the app and none of its tooling.
import { faultsOf, PLATFORMS } from './faults';

const [exportFolder] = process.argv.slice(2);
if (!exportFolder) throw new Error('Name the folder that `expo export` wrote');

for (const platform of PLATFORMS) {
  const faults = faultsOf(exportFolder, platform);
  for (const fault of faults) console.error(`The ${platform} export ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`The ${platform} export holds the app, and none of its tooling.`);
}
