// The milestones that a pet has passed, and those still ahead of it.
import { useTranslation } from 'react-i18next';
import { heldMilestones, marksAhead } from '@core/coaching/milestones';
import { dayOf } from '@core/days';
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
  return (
    <Section label={t('milestones.title')}>
      <RowGroup>
        {held.map(({ id, type, reachedAt }) => (
          <ListRow
            key={id}
            leading={<Icon name="milestone" tone={dataTones.milestone} />}
            title={t(`milestones.name.${type}`)}
            value={format.date(dayOf(reachedAt, timeZone))}
          />
        ))}
        {ahead.map(({ type, markKg }) => (
          <ListRow
            key={type}
            icon="goal"
            tone="inkQuiet"
            title={t(`milestones.ahead.${type}`)}
            value={t('milestones.at', { weight: format.roughWeight(markKg, units) })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
