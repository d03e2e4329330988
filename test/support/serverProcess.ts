// A build's server in a process of its own, on loopback, as an operator would start it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';

export interface ProcessOptions {
  /** The folder that `npm run build` or `bundleServer` filled. */
  release: string;
  databaseUrl: string;
  smtpUrl: string;
  /** A free one unless given. */
  port?: number;
  /** More settings, by the names in `.env.example`. */
  settings?: Record<string, string>;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export async function startServerProcess(options: ProcessOptions) {
  const port = options.port ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: 'Tuckwell <hello@tuckwell.test>',
    APP_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    ...options.settings,
  };
  const child = spawn(process.execPath, ['server/main.js'], {
    cwd: options.release,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error('The server did not start');
    await sleep(50);
  }
  return {
    url,
    port,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
