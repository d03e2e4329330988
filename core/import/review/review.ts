// Works out what a table would add to the household's pets, as far as the first open question.
import type { Instant } from '../../model/fields';
import type { PetFile } from '../../model/ledger';
import type { Table } from '../table/readTable';
import { between, type Work } from '../work';
import { judgeFor } from './believable';
import { householdClock } from '../../householdClock';
import { chooseDateOrder } from './dateOrder';
import { decideBy, type Answers, type Decide, type Decision } from './decisions';
import { chooseSources } from './layout';
import { placeInTime } from './moments';
import { petImport, type PetImport } from './petImport';
import { choosePet, type Pets } from './pets';
import { readSeries, type Series } from './series';
import { skipList, type Skip, type SkipGroup } from './skips';
import { chooseUnit } from './unit';
import { weigh, type Weighing } from './weighings';
import { chooseYears } from './years';

export interface Setting {
  pets: Pets;
  timeZone: string;
  now: Instant;
}

export interface Review {
  /** What has to be answered before anything else is known. */
  question: Decision | null;
  decisions: Decision[];
  /** For each pet that gets a weight. */
  imports: PetImport[];
  skipped: SkipGroup[];
}

function assignPets(all: Series[], pets: Pets, decide: Decide, skip: Skip) {
  const assigned = new Map<Series, PetFile>();
  for (const series of all) {
    const file = choosePet(series, all.length === 1, pets, decide);
    if (!file) return null;
    if (typeof file === 'string') series.written.forEach((one) => skip(file, one));
    else assigned.set(series, file);
  }
  return assigned;
}

function* importsOf(table: Table, setting: Setting, decide: Decide, skip: Skip): Work<PetImport[]> {
  const { pets, timeZone, now } = setting;
  const sources = chooseSources(table.columns, decide);
  if (sources.length === 0) return [];
  const found = yield* between(0, 0.4, readSeries(table, sources, skip));
  const assigned = assignPets(found, pets, decide, skip);
  if (!assigned) return [];

  const all = [...assigned.keys()];
  const [clock, nowMs] = [householdClock(timeZone), Date.parse(now)];
  const todayMs = clock.dayMsAt(nowMs);
  const order = yield* between(0.4, 0.4, chooseDateOrder(all, todayMs, decide));
  const years = order && (yield* between(0.45, 0.45, chooseYears(all, order, todayMs, decide)));
  if (!years) return [];

  const byPet = new Map<PetFile, Weighing[]>();
  for (const [series, file] of assigned) {
    const { birthDate, birthDateIsRough } = file.pet;
    const bornOn = birthDateIsRough || table.isOurs ? null : birthDate;
    const calendar = { order, years, clock, nowMs, todayMs };
    const timed = yield* between(0.5, 0.65, placeInTime(series.written, calendar, bornOn, skip));
    const unit = chooseUnit(series, timed, judgeFor(file, timed), decide);
    if (!unit) return [];
    const weighings = yield* between(0.65, 0.8, weigh(timed, unit, skip));
    byPet.set(file, weighings.concat(byPet.get(file) ?? []));
  }

  let farOff: 'skip' | 'keep' | null = null;
  const keepsFarOff = () =>
    (farOff ??= decide({ topic: 'farOff', options: ['skip', 'keep'], value: 'skip' })) === 'keep';
  const terms = { isOwnExport: table.isOurs, keepsFarOff, timeZone, skip };
  const imports: PetImport[] = [];
  for (const [file, weighings] of byPet) {
    imports.push(yield* between(0.8, 1, petImport(file, weighings, terms)));
  }
  return imports.filter(({ weights }) => weights.length > 0);
}

export function* reviewTable(table: Table, setting: Setting, answers: Answers): Work<Review> {
  const { decide, decisions } = decideBy(answers);
  const { skip, groups } = skipList();
  const imports = yield* importsOf(table, setting, decide, skip);
  for (const row of table.leftOver) skip('secondTable', { row });
  const question = decisions.find(({ value }) => value === null) ?? null;
  return { question, decisions, imports, skipped: question ? [] : groups() };
}
