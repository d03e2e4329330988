// How a typical puppy or kitten grows. It is a guide for the eye, and no budget rests on it.
import { adultRangeKg } from '../breeds/breeds';
import { daysBetween } from '../days';
import type { Day } from '../model/fields';
import type { Bounds } from '../model/limits';
import type { PetDetails } from '../model/pet';
import { grownUpOn } from './growth';

const SHARE_AT_BIRTH = 0.022;
/** Youngsters of one adult size differ by this much either way, until they near it. */
const SPREAD = 0.2;

export interface GrowthCurve {
  bornOn: Day;
  grownOn: Day;
  /** Of the adult weight. */
  shareAt: (at: string) => number;
  typicalKgAt: (at: string) => Bounds;
}

/** A Gompertz curve to the breed's adult range. Null for a pet of unknown age. */
export function growthCurveOf(pet: PetDetails): GrowthCurve | null {
  const [bornOn, grownOn, adult] = [pet.birthDate, grownUpOn(pet), adultRangeKg(pet)];
  if (!bornOn || !grownOn || !adult) return null;
  const halfGrownWeeks = pet.species === 'cat' ? 17.5 : 9.2 * ((adult.min + adult.max) / 2) ** 0.19;
  const fading = Math.log(0.5) / Math.log(SHARE_AT_BIRTH);
  const shareAt = (at: string) =>
    SHARE_AT_BIRTH ** (fading ** (Math.max(0, daysBetween(bornOn, at)) / 7 / halfGrownWeeks));

  const typicalKgAt = (at: string) => {
    const share = shareAt(at);
    const spread = SPREAD * (1 - share);
    return { min: adult.min * share * (1 - spread), max: adult.max * share * (1 + spread) };
  };
  return { bornOn, grownOn, shareAt, typicalKgAt };
}
