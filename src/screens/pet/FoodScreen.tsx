import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foodKind } from '@core/model/food';
import { hasRoomForFood } from '@core/rules/foods';
import { FoodForm } from '@/components/food/FoodForm';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { withPet } from '@/components/shell/withPet';
import { links } from '@/links';

export const FoodScreen = withPet(
  function Food({ file }) {
    const { t } = useTranslation();
    const { foodId, kind } = useLocalSearchParams();
    // As they were when the form opened, so that deleting or saving does not pull the form away.
    const [food] = useState(file.foods.find(({ id }) => id === foodId));
    const [hadRoom] = useState(hasRoomForFood(file));
    if (foodId && !food) return <DeadEnd why="record" />;
    if (!food && !hadRoom) {
      const onPress = () => router.dismissTo(links.foods(file.pet.id));
      return <DeadEnd why="food_limit" wayOn={{ label: t('food.seeAll'), onPress }} />;
    }
    return <FoodForm file={file} food={food} kind={foodKind.catch('main').parse(kind)} />;
  },
  { ownerOnly: true },
);
