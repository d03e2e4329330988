import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { foodKind } from '@core/model/food';
import { FoodForm } from '@/components/food/FoodForm';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { withPet } from '@/components/shell/withPet';

export default withPet(
  function Food({ file }) {
    const { foodId, kind } = useLocalSearchParams();
    // As it was when the form opened, so that deleting it does not pull the form away.
    const [food] = useState(file.foods.find(({ id }) => id === foodId));
    if (foodId && !food) return <DeadEnd why="record" />;
    return <FoodForm file={file} food={food} kind={foodKind.catch('main').parse(kind)} />;
  },
  { ownerOnly: true },
);
