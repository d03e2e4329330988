// Runs Node programs side by side in this terminal, and ends them together.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Program {
  script: string;
  args: string[];
  env: Record<string, string>;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const HEAD_START_MS = 1500;
const GRACE_MS = 10_000;
const POLL_MS = 250;

/** npm passes a signal to its shell, and Debian's shell dies of it without passing it on to tsx. */
function onceShellIsGone(listener: () => void) {
  const shellPid = Number(spawnSync('ps', ['-o', 'ppid=', '-p', String(process.ppid)]).stdout);
  if (!shellPid || !process.env.npm_lifecycle_event) return;
  const watch = setInterval(() => {
    try {
      // Signal 0 only asks whether the process is there.
      process.kill(shellPid, 0);
    } catch {
      clearInterval(watch);
      listener();
    }
  }, POLL_MS);
}

/** Stops them all at a signal, or when one ends. Resolves to an exit code once none is left. */
export async function runTogether(programs: Program[]): Promise<number> {
  const toldToStop = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(0));
    onceShellIsGone(() => resolve(0));
  });
  const children = programs.map(({ script, args, env }) =>
    spawn(process.execPath, [script, ...args], {
      env: { ...process.env, ...env },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  const exits = children.map((child) => once(child, 'exit').then(() => child.exitCode ?? 1));
  const signalAll = (signal: NodeJS.Signals) => children.forEach((child) => child.kill(signal));

  const exitCode = await Promise.race([toldToStop, ...exits]);
  // Ctrl-C has reached them already, and tsx takes a second signal as an order to kill.
  await Promise.race([Promise.all(exits), sleep(HEAD_START_MS)]);
  signalAll('SIGTERM');
  setTimeout(() => signalAll('SIGKILL'), GRACE_MS).unref();
  await Promise.all(exits);
  return exitCode;
}

/** Waits without limit, since a server that fails to start is tried again at the next edit. */
export async function answers(port: number, path: string) {
  const ask = () => fetch(`http://127.0.0.1:${port}${path}`).catch(() => null);
  while (!(await ask())?.ok) await sleep(POLL_MS);
}
