// Offers the foods of the household's other pets, so that a label is typed only once.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Food, FoodKind } from '@core/model/food';
import { usePetFiles } from '@/hooks/useClient';
import { describeEnergy } from '@/text/describeFood';
import type { PetProps } from '../shell/withPet';
import { ActionButton } from '../ui/Buttons';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';

interface Props extends PetProps {
  kind: FoodKind;
  onPick: (food: Food) => void;
}

const labelKey = ({ name, kcalPer100g, serving }: Food) =>
  [name.toLowerCase(), kcalPer100g, serving?.unit, serving?.kcal].join();

export function CopyFood({ file, kind, onPick }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const offered = new Map(
    usePetFiles()
      // A cat cannot live on a dog's food.
      .filter(({ pet }) => kind !== 'main' || pet.species === file.pet.species)
      .flatMap(({ foods }) => foods.filter((food) => food.kind === kind))
      .map((food) => [labelKey(food), food]),
  );
  for (const own of file.foods) offered.delete(labelKey(own));
  if (offered.size === 0) return null;

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function pick(food: Food) {
    setOpen(false);
    onPick(food);
  }

  return (
    <>
      <ActionButton look="outline" icon="copy" label={t('food.copy')} onPress={open} />
      {isOpen && (
        <Sheet title={t('food.copyTitle')} onClose={() => setOpen(false)}>
          <RowGroup>
            {[...offered].map(([key, food]) => (
              <ListRow
                key={key}
                title={food.name}
                detail={describeEnergy(food)}
                onPress={() => pick(food)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
