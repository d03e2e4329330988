// Households log without a break while the production server is killed, or its connections to a
// throwaway database are cut. Nothing tells a phone that a fault has begun or ended.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { randomLcg } from 'd3-random';
import { Client } from 'pg';
import { createHttpBackend } from '@/services/httpBackend';
import { bundleServer } from '../../release/bundleServer';
import { startRealServer, type RealServer } from '../support/realServer';
import { startServerProcess } from '../support/serverProcess';
import { audit, noteEveryChange } from './audit';
import { letCommitsBeHeld } from './heldCommits';
import { openHousehold, signUpFamily, type Household } from './household';
import { watchTraffic, type Traffic } from './traffic';

export interface Scenario {
  households: number;
  /** Kills and cuts take turns, this many of each. Every other one lands in a commit. */
  faultsOfEachKind: number;
  /** The mean time between one household's writes. */
  writeEveryMs: number;
  seed: number;
  onFault?: (fault: Fault) => void;
}

export interface Fault {
  kind: 'kill' | 'cut';
  inFlight: Traffic['inFlight'];
  /** For each household, from the fault until a meal logged right after it is on the other phone. */
  resumedMs: number[];
}

/** Bounds a run that has gone wrong. It is twice the client's longest back-off. */
const GIVE_UP_MS = 60_000;

const CUT_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and usename = current_user`;

async function until(isSo: () => boolean | Promise<boolean>) {
  const giveUpAtMs = performance.now() + GIVE_UP_MS;
  while (!(await isSo()) && performance.now() < giveUpAtMs) await sleep(2);
}

/** How long each household took, leaving out any that never showed the meal. */
async function showAMealInEach(households: Household[], sinceMs = performance.now()) {
  const timesMs: number[] = [];
  const shown = households.map((household) =>
    household.showAMeal().then(() => timesMs.push(performance.now() - sinceMs)),
  );
  await Promise.race([Promise.all(shown), sleep(GIVE_UP_MS, null, { ref: false })]);
  return [...timesMs];
}

/** Returns the way to stop. */
function keepLogging(household: Household, everyMs: number, random: () => number) {
  let timer: NodeJS.Timeout;
  function planNext() {
    timer = setTimeout(
      () => {
        household.act();
        planNext();
      },
      2 * everyMs * random(),
    );
  }
  planNext();
  return () => clearTimeout(timer);
}

type Undo = () => unknown;

async function play(scenario: Scenario, setUp: RealServer, afterwards: Undo[]) {
  const random = randomLcg(scenario.seed);
  const families = [];
  for (let number = 0; number < scenario.households; number++) {
    families.push(await signUpFamily(setUp, number));
  }
  await setUp.stop();

  const db = new Client(setUp.databaseUrl);
  await db.connect();
  afterwards.push(() => db.end());
  await noteEveryChange(db);
  const commits = await letCommitsBeHeld(db);

  const release = await mkdtemp(join(tmpdir(), 'tuckwell-faults-'));
  afterwards.push(() => rm(release, { recursive: true }));
  await bundleServer(release);
  const options = { release, databaseUrl: setUp.databaseUrl, smtpUrl: setUp.smtp.url };
  let server = await startServerProcess(options);
  afterwards.push(() => server.stop('SIGKILL'));

  const traffic = watchTraffic(createHttpBackend(server.url));
  const households: Household[] = [];
  for (const family of families) {
    const household = await openHousehold(traffic.backend, family, randomLcg(random()));
    households.push(household);
    afterwards.push(() => household.phones.forEach(({ client }) => client.stop()));
  }
  const stops = households.map((one) =>
    keepLogging(one, scenario.writeEveryMs, randomLcg(random())),
  );
  const stopLogging = () => stops.forEach((stop) => stop());
  afterwards.push(stopLogging);

  async function strike(kind: Fault['kind'], isMidCommit: boolean): Promise<Fault> {
    await sleep(500 + 500 * random());
    if (isMidCommit) await commits.hold();
    await until(isMidCommit ? commits.isOneWaiting : () => traffic.inFlight.writes > 0);
    const [inFlight, struckAtMs] = [{ ...traffic.inFlight }, performance.now()];
    await (kind === 'kill' ? server.stop('SIGKILL') : db.query(CUT_CONNECTIONS));
    if (isMidCommit) await commits.release();
    const resumed = showAMealInEach(households, struckAtMs);
    if (kind === 'kill') server = await startServerProcess({ ...options, port: server.port });
    return { kind, inFlight, resumedMs: await resumed };
  }

  const faults: Fault[] = [];
  let householdsNotResumed = 0;
  while (faults.length < 2 * scenario.faultsOfEachKind && householdsNotResumed === 0) {
    const fault = await strike(faults.length % 2 === 0 ? 'kill' : 'cut', faults.length % 4 < 2);
    faults.push(fault);
    scenario.onFault?.(fault);
    householdsNotResumed = households.length - fault.resumedMs.length;
  }

  // The queue is sent in order, so when a last meal has come round, all before it has.
  stopLogging();
  householdsNotResumed ||= households.length - (await showAMealInEach(households)).length;
  await until(() => households.every(({ phones }) => phones[0]?.state.pending.length === 0));

  const { problems, ...totals } = await audit(db, households, traffic);
  return { faults, ...totals, problems: { ...problems, householdsNotResumed, ...traffic.counts } };
}

/** The run has passed if every count in `problems` is 0. */
export async function runFaults(scenario: Scenario) {
  // It makes the database and signs everyone up, and then leaves them to the production build.
  const setUp = await startRealServer();
  const afterwards: Undo[] = [setUp.close];
  try {
    return await play(scenario, setUp, afterwards);
  } finally {
    for (const undo of afterwards.reverse()) await undo();
  }
}
