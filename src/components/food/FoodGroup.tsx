// A pet's foods of one kind.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isServed } from '@core/feeding/guide';
import type { Food, FoodKind } from '@core/model/food';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import { describeEnergy } from '@/text/describeFood';
import * as format from '@/text/format';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

export function FoodGroup({ kind, foods }: { kind: FoodKind; foods: Food[] }) {
  const { t } = useTranslation();
  const mayManage = useMayManage(foods[0]?.petId ?? '');
  if (foods.length === 0) return null;

  function describePlace({ fixedPerDay }: Food) {
    if (fixedPerDay) return t('plan.aDay', { amount: format.portion(fixedPerDay) });
    return foods.filter(isServed).length > 1 ? t('food.place.fills') : t('food.inPlan');
  }

  return (
    <Section label={t(`food.group.${kind}`)}>
      <RowGroup>
        {foods.map((food) => (
          <ListRow
            key={food.id}
            title={food.name}
            detail={describeEnergy(food)}
            value={isServed(food) ? describePlace(food) : null}
            onPress={mayManage && (() => router.push(links.food(food.petId, { foodId: food.id })))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
