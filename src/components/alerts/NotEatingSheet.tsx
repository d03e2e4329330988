// Marks a cat as not eating, by asking when it last did.
import { useTranslation } from 'react-i18next';
import { frailtyOf, SAFE_DAYS } from '@core/alerts/appetite';
import type { Pet } from '@core/model/pet';
import { useSubmit } from '@/hooks/useSubmit';
import { useNow } from '@/hooks/useClock';
import { TapShield } from '../shell/TapShield';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

const HOURS_AGO = [
  ['hours', 6],
  ['halfADay', 12],
  ['nearlyADay', 18],
  ['aDay', 24],
] as const;

interface Props {
  pet: Pet;
  onClose: () => void;
}

export function LastAte({ pet, onClose }: Props) {
  const { t } = useTranslation();
  const [submit, now] = [useSubmit(), useNow()];

  async function mark(hoursAgo: number) {
    const notEatingSince = new Date(Date.parse(now) - hoursAgo * 3_600_000).toISOString();
    onClose();
    if (!(await submit({ type: 'noteAppetite', petId: pet.id, notEatingSince }))) return;
    // The alert is at the top of a page that may have been scrolled down.
    const frailty = frailtyOf(pet, now);
    const isUrgent = hoursAgo >= SAFE_DAYS[frailty] * 24;
    const advice = t(`alerts.fastTitle.${frailty}`);
    showToast(t(isUrgent ? 'alerts.isFasting' : 'alerts.isNotEating', { name: pet.name, advice }));
  }

  return (
    <TapShield>
      <Column gap="lg">
        <AppText>{t('alerts.lastAte', pet)}</AppText>
        <RowGroup>
          {HOURS_AGO.map(([name, hours]) => (
            <ListRow
              key={hours}
              title={t(`alerts.ago.${name}`)}
              trailing={null}
              onPress={() => mark(hours)}
            />
          ))}
        </RowGroup>
        <AppText kind="caption">{t('alerts.worseSigns', pet)}</AppText>
      </Column>
    </TapShield>
  );
}

export function NotEatingSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('alerts.notEating')} onClose={props.onClose}>
      <LastAte {...props} />
    </Sheet>
  );
}
