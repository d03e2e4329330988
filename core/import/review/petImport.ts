// What one pet gets from a file, once slips and what it has already are left out.
import type { PetFile } from '../../model/ledger';
import { alreadyHeld } from '../alreadyHeld';
import { between, eachOf, type Work } from '../work';
import { judgeFor } from './believable';
import type { Skip } from './skips';
import { asOne, byDay, doubtAbout, type Doubt, type NewWeight, type Weighing } from './weighings';

export interface PetImport {
  petId: string;
  /** Oldest first. */
  weights: NewWeight[];
  oneADay: boolean;
  /** How many of the file's readings they stand for. */
  readings: number;
  doubt: Doubt | null;
}

interface Terms {
  isOwnExport: boolean;
  /** Asked only if there is such a weight. */
  keepsFarOff: () => boolean;
  timeZone: string;
  skip: Skip;
}

export function* petImport(file: PetFile, all: Weighing[], terms: Terms): Work<PetImport> {
  const { isOwnExport, keepsFarOff, timeZone, skip } = terms;
  const inOrder = [...all].sort((a, b) => a.ms - b.ms);
  const judge = judgeFor(file, inOrder);
  const sound: Weighing[] = [];
  const sift = eachOf(inOrder, (weighing, index) => {
    const isSlip = !isOwnExport && judge.isFarOff(weighing, index, inOrder) && !keepsFarOff();
    if (isSlip) skip('farOff', weighing);
    else sound.push(weighing);
  });
  yield* between(0, 0.5, sift);

  const oneADay = !isOwnExport;
  const isHeld = alreadyHeld(file.weights, oneADay, timeZone);
  const [weights, used]: [NewWeight[], Weighing[]] = [[], []];
  const merge = eachOf(oneADay ? byDay(sound) : sound.map((one): [Weighing] => [one]), (group) => {
    const weight = asOne(group);
    const isNew = !isHeld(weight.at);
    if (isNew) weights.push(weight);
    for (const one of group) {
      if (isNew) used.push(one);
      else skip('alreadyThere', one);
    }
  });
  yield* between(0.5, 1, merge);
  const doubt = doubtAbout(used, judge);
  return { petId: file.pet.id, weights, oneADay, readings: used.length, doubt };
}
