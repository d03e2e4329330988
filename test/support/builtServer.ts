// The production build as an operator runs it: its own process, real time, and Pro by its command.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startRealServer } from './realServer';
import { startServerProcess, type ProcessOptions } from './serverProcess';

export async function startBuiltServer(release: string, settings?: ProcessOptions['settings']) {
  // Only for its database and mail listener: the build answers on its port.
  const scene = await startRealServer();
  await scene.stop();
  const { databaseUrl, smtp, url } = scene;
  const options = { release, databaseUrl, smtpUrl: smtp.url, settings };
  const start = () => startServerProcess({ ...options, port: Number(new URL(url).port) });
  let running = await start();

  const pro = (...args: string[]) =>
    promisify(execFile)('npm', ['run', 'pro', '--', ...args], {
      cwd: release,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });

  return {
    url,
    smtp,
    pool: scene.pool,
    signIn: scene.signIn,
    grantPro: (householdId: string) => pro('grant', householdId),
    endPro: (householdId: string) => pro('end', householdId),
    stop: () => running.stop(),
    start: async () => void (running = await start()),
    close: () => running.stop().then(scene.close),
  };
}
