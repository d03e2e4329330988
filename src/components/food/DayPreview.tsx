// The day's foods as they would be once the form is saved.
import { useTranslation } from 'react-i18next';
import type { FoodEdit } from '@/forms/foodValues';
import { useNow } from '@/hooks/useClock';
import { useGuide } from '@/hooks/useGuide';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { MenuFit } from './MenuFit';

export function DayPreview({ file, edit }: PetProps & { edit: FoodEdit }) {
  const { t } = useTranslation();
  const editedAt = useNow();
  const edited = [edit.food, edit.moved].flatMap((food) => (food ? { ...food, editedAt } : []));
  const unedited = file.foods.filter((food) => !edited.some(({ id }) => id === food.id));
  // The edited food goes first, and so fills the day in place of any other.
  const guide = useGuide(file, [...edited, ...unedited]);
  if (!guide) return null;
  return (
    <Section label={t('food.eachDay')}>
      <RowGroup>
        {guide.rations.map(({ food, unit, perDay }) => (
          <ListRow
            key={food.id}
            title={food.name || t('food.thisFood')}
            value={format.portion({ amount: perDay, unit })}
          />
        ))}
      </RowGroup>
      <MenuFit pet={file.pet} guide={guide} />
    </Section>
  );
}
