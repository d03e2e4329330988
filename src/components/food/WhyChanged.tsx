// Asks whether a new energy is a new recipe or a correction, since only a correction changes history.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import type { Energy } from '@/forms/labelValues';
import { describeEnergy } from '@/text/describeFood';
import { TapShield } from '../shell/TapShield';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { ChoiceCard } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

interface Props {
  pet: Pet;
  before: Energy;
  after: Energy;
  onSave: (correctsPast: boolean) => unknown;
  onClose: () => void;
}

const CAUSES = ['food', 'slip'] as const;

export function WhyChanged({ pet, before, after, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [cause, setCause] = useState<(typeof CAUSES)[number]>('food');
  const title = t('food.changed.title');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <TapShield>
          <ActionButton label={t('common.save')} onPress={() => onSave(cause === 'slip')} />
        </TapShield>
      }
    >
      <AppText>
        {t('food.changed.text', {
          before: describeEnergy(before),
          after: describeEnergy(after),
        })}
      </AppText>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {CAUSES.map((each) => (
          <ChoiceCard key={each} isChosen={each === cause} onPress={() => setCause(each)}>
            <AppText kind="rowTitle">{t(`food.changed.${each}`)}</AppText>
            <AppText>{t(`food.changed.${each}Detail`, pet)}</AppText>
          </ChoiceCard>
        ))}
      </Column>
    </Sheet>
  );
}
