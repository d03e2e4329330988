// Short phrases for a food.
import type { FoodDetails } from '@core/model/food';
import { joined } from './describe';
import * as format from './format';
import { t } from './i18n';

export const describeEnergy = ({
  kcalPer100g,
  serving,
}: Pick<FoodDetails, 'kcalPer100g' | 'serving'>) =>
  joined(
    serving &&
      t('food.energyPer', { kcal: format.kcal(serving.kcal), basis: t(`units.${serving.unit}`) }),
    kcalPer100g !== null &&
      t('food.energyPer', { kcal: format.kcal(Math.round(kcalPer100g)), basis: t('units.100g') }),
  );
