// The milestones that a pet has passed, and those still ahead of it.
import { useTranslation } from 'react-i18next';
import { heldMilestones, marksAhead } from '@core/coaching/milestones';
import { dayOf } from '@core/days';
import { ceilTo, floorTo } from '@core/numbers';
import { KG_PER } from '@core/units';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import type { PetProps } from '../shell/withPet';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

export function MilestoneList({ file }: PetProps) {
  const { t } = useTranslation();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  const [held, ahead] = [heldMilestones(file), marksAhead(file, timeZone)];
  if (held.length + ahead.length === 0) return null;
  // Rounded onward, so that the figure shown does earn the milestone.
  const roundOn = file.plans.at(-1)?.direction === 'gain' ? ceilTo : floorTo;
  const passingKg = (markKg: number) => roundOn(markKg, 0.1 * KG_PER[units]);
  return (
    <Section label={t('milestones.title')}>
      {held.length > 0 && (
        <RowGroup>
          {held.map(({ id, type, reachedAt }) => (
            <ListRow
              key={id}
              leading={<Icon name="milestone" tone={dataTones.milestone} />}
              title={t(`milestones.name.${type}`)}
              value={format.date(dayOf(reachedAt, timeZone))}
            />
          ))}
        </RowGroup>
      )}
      {ahead.length > 0 && (
        <RowGroup>
          {ahead.map(({ type, markKg }) => (
            <ListRow
              key={type}
              icon="goal"
              tone="inkQuiet"
              title={t(`milestones.ahead.${type}`)}
              value={t('milestones.at', {
                weight: format.roughWeight(type === 'goal' ? markKg : passingKg(markKg), units),
              })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
