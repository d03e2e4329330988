// A saved treat or supplement in two taps, and the way to log any other by its kcal.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@core/feeding/dayTotals';
import { usualExtra } from '@core/feeding/extras';
import type { NextMeal } from '@core/feeding/meals';
import { whatIsLeft } from '@core/feeding/whatIsLeft';
import type { Food } from '@core/model/food';
import { NO_FOOD } from '@/forms/entryValues';
import { useIsOwner } from '@/hooks/useClient';
import { useFeeding } from '@/hooks/useFeeding';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { TapShield } from '../shell/TapShield';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Dot } from '../ui/Figures';
import { Column } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';

const KINDS = ['treat', 'supplement'] as const;

type Props = PetProps & { totals: DayTotals; meal: NextMeal | null };

function TreatSheet({ file, totals, meal, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { pet, foods } = file;
  const { entriesFor, log } = useFeeding();
  const room = whatIsLeft(file, totals, meal?.number ?? null).treatKcal;
  const goTo = (link: string) => {
    onClose();
    router.push(link);
  };

  function rowFor(food: Food, kind: (typeof KINDS)[number]) {
    const helping = usualExtra(file, food);
    async function give() {
      onClose();
      if (helping)
        await log(entriesFor([helping]), t('today.fed', { what: food.name, name: pet.name }));
      else router.push(links.log({ petId: pet.id, kind, foodId: food.id }));
    }
    const timesGiven = totals.feeds.filter(({ foodId }) => foodId === food.id).length;
    return (
      <ListRow
        key={food.id}
        leading={<Dot tone={dataTones[kind]} />}
        title={food.name}
        detail={describe.joined(
          helping ? format.portion(helping.portion) : t('treats.measure'),
          timesGiven > 0 && t('treats.given', { count: timesGiven }),
        )}
        value={helping && format.kcal(helping.kcal)}
        trailing={helping ? null : undefined}
        onPress={give}
      />
    );
  }

  const saved = KINDS.flatMap((kind) =>
    foods.filter((food) => food.kind === kind).map((food) => rowFor(food, kind)),
  );
  return (
    <Sheet title={t('treats.title', pet)} onClose={onClose}>
      {totals.budgetKcal !== null && (
        <AppText>
          {room > 0 ? t('treats.room', { kcal: format.kcal(room) }) : t('treats.noRoom')}
        </AppText>
      )}
      <TapShield>
        <Column gap="md">
          {saved.length > 0 && <RowGroup>{saved}</RowGroup>}
          <RowGroup>
            <ListRow
              icon="edit"
              title={t('log.justKcal')}
              onPress={() => goTo(links.log({ petId: pet.id, kind: 'treat', foodId: NO_FOOD }))}
            />
            {useIsOwner() && (
              <ListRow
                icon="add"
                title={t('log.addFood.treat')}
                onPress={() => goTo(links.food(pet.id, { kind: 'treat' }))}
              />
            )}
          </RowGroup>
        </Column>
      </TapShield>
    </Sheet>
  );
}

export function TreatButton(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        look="quiet"
        icon="add"
        label={t('log.kind.treat')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TreatSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
