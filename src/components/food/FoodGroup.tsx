// A pet's foods of one kind.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Food, FoodKind } from '@core/model/food';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import { describeEnergy } from '@/text/describeFood';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

export function FoodGroup({ kind, foods }: { kind: FoodKind; foods: Food[] }) {
  const { t } = useTranslation();
  const mayManage = useMayManage(foods[0]?.petId ?? '');
  if (foods.length === 0) return null;
  return (
    <Section label={t(`food.group.${kind}`)}>
      <RowGroup>
        {foods.map((food) => (
          <ListRow
            key={food.id}
            title={food.name}
            detail={describeEnergy(food)}
            value={kind === 'main' && food.onMenu ? t('food.inPlan') : null}
            onPress={mayManage && (() => router.push(links.food(food.petId, { foodId: food.id })))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
