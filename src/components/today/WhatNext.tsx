// What there is to do for a pet on a day: a meal to catch up on, the next one, and extras.
import { StyleSheet } from 'react-native';
import type { DayTotals } from '@core/feeding/dayTotals';
import { nextMeal, unloggedMeal } from '@core/feeding/meals';
import type { Day } from '@core/model/fields';
import { useTimeZone } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { space } from '@/theme/tokens';
import type { PetProps } from '../shell/withPet';
import { Row } from '../ui/Layout';
import { LeftSomeButton } from './LeftSomeButton';
import { NextMealButton, NoNextMeal } from './NextMealButton';
import { TreatButton } from './TreatButton';
import { UnloggedMeal } from './UnloggedMeal';
import { WhatIsLeft } from './WhatIsLeft';

interface Props extends PetProps {
  day: Day;
  totals: DayTotals;
  isCompact: boolean;
}

export function WhatNext({ file, day, totals, isCompact }: Props) {
  const [now, timeZone] = [useNow(), useTimeZone()];
  const missed = unloggedMeal(file, totals, now, timeZone);
  const catchUp = missed && <UnloggedMeal pet={file.pet} day={day} meal={missed} />;
  if (now >= totals.bounds.end) return catchUp;

  const meal = nextMeal(file, totals, now, timeZone);
  return (
    <>
      {/* A meal that was given but not logged would pass for food still to give. */}
      {catchUp ?? <WhatIsLeft {...{ file, totals, meal, isCompact }} />}
      {meal ? (
        <NextMealButton file={file} meal={meal} />
      ) : (
        <NoNextMeal file={file} totals={totals} />
      )}
      <Row spread wraps style={styles.extras}>
        <TreatButton {...{ file, totals, meal }} />
        <LeftSomeButton file={file} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Their words line up with the card's, while their targets reach into its padding.
  extras: { marginTop: -space.sm, marginHorizontal: -space.md, marginBottom: -space.md },
});
