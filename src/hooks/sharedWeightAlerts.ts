// A pet's weight alerts, worked out once for all the components that show them.
import { shallow } from 'zustand/vanilla/shallow';
import { weightAlerts } from '@core/alerts/weightAlerts';
import type { Day } from '@core/model/fields';
import { emptyFile, type PetFile } from '@core/model/ledger';

interface Known {
  inputs: unknown[];
  alerts: ReturnType<typeof weightAlerts>;
}

const knownByWeights = new WeakMap<PetFile['weights'], Known>();

export function sharedWeightAlerts({ pet, assessments, plans, weights }: PetFile, today: Day) {
  const inputs = [pet, assessments, plans, today];
  const known = knownByWeights.get(weights);
  if (known && shallow(known.inputs, inputs)) return known.alerts;
  const alerts = weightAlerts({ ...emptyFile(pet), assessments, plans, weights }, today);
  knownByWeights.set(weights, { inputs, alerts });
  return alerts;
}
