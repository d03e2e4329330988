import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { foodKind } from '@core/model/food';
import { EmptyBowl } from '@/components/drawings/EmptyBowl';
import { FoodGroup } from '@/components/food/FoodGroup';
import { MenuFit } from '@/components/food/MenuFit';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { ActionButton } from '@/components/ui/Buttons';
import { Empty } from '@/components/ui/Placeholder';
import { useGuide } from '@/hooks/useGuide';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';

export const FoodsScreen = withPet(function Foods({ file }) {
  const { t } = useTranslation();
  const { pet, foods } = file;
  const guide = useGuide(file);
  const add = () => router.push(links.food(pet.id));
  return (
    <Page
      title={t('food.title')}
      back={links.pet(pet.id)}
      footer={
        useMayManage(pet.id) && <ActionButton icon="add" label={t('food.add')} onPress={add} />
      }
    >
      {foods.length === 0 && (
        <Empty
          picture={<EmptyBowl width={120} />}
          title={t('food.none')}
          text={t('food.noneText', pet)}
        />
      )}
      {guide && <MenuFit pet={pet} guide={guide} />}
      {foodKind.options.map((kind) => (
        <FoodGroup key={kind} kind={kind} foods={foods.filter((food) => food.kind === kind)} />
      ))}
    </Page>
  );
});
