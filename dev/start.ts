// `npm run dev`: runs the dev server and the dev app until either ends or a signal says to stop.
import { renderUnicodeCompact } from 'uqr';
import { MAILBOX_PATH } from './api';
import { chooseAddresses, type Addresses } from './launch/addresses';
import { answers, runTogether } from './launch/processes';
import { appProgram, copyStaticFiles, serverProgram } from './launch/programs';
import { ensureDevDatabase } from './postgres';

const phoneDirections = (expoUrl: string) =>
  `Scan for Expo Go (${expoUrl}), or open the app's address in its browser.
             Anyone on this network can read the mailbox and sign in.

${renderUnicodeCompact(expoUrl, { border: 2 }).replace(/^/gm, '    ')}`;

function directions({ isLan, appUrl, apiUrl }: Addresses) {
  return `
  Tuckwell is running. The first load builds the app, which takes a while. Ctrl-C stops it.

    App      ${appUrl}
    Mailbox  ${apiUrl}${MAILBOX_PATH}
    API      ${apiUrl}
    Phone    ${isLan ? phoneDirections(appUrl.replace('http', 'exp')) : 'npm run dev -- --lan'}
`;
}

async function start() {
  const addresses = await chooseAddresses(process.argv.slice(2));
  const databaseUrl = await ensureDevDatabase();
  copyStaticFiles();

  const running = runTogether([serverProgram(addresses, databaseUrl), appProgram(addresses)]);
  const ready = [answers(addresses.apiPort, '/health'), answers(addresses.appPort, '/status')];
  void Promise.all(ready).then(() => console.log(directions(addresses)));
  process.exit(await running);
}

start().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
