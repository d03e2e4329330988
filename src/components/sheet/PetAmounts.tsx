// One pet's part of the feeding sheet, as a card.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMayManage } from '@/hooks/useTier';
import { links } from '@/links';
import { joined } from '@/text/describe';
import type { DayInWords } from '@/text/describeSheet';
import { size } from '@/theme/tokens';
import { PetPortrait } from '../drawings/PetPortrait';
import { PetName } from '../pets/PetName';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Panel, Row } from '../ui/Layout';

export function PetAmounts({ pet, budget, meals, foods, remarks, missing }: DayInWords) {
  const { t } = useTranslation();
  const mayManage = useMayManage(pet.id);
  return (
    <Panel testID="sheet-pet">
      <Row gap="md">
        <PetPortrait species={pet.species} size={size.touch} />
        <Column fills>
          <PetName name={pet.name} />
          {budget ? <AppText kind="caption">{budget}</AppText> : null}
        </Column>
      </Row>
      {meals.map((label, meal) => (
        <Column key={label} gap="xs">
          <AppText kind="tag">{label}</AppText>
          <Bowl foods={foods} meal={meal} />
        </Column>
      ))}
      {remarks.map(({ label, parts }) => (
        <Column key={label} gap="xs">
          <AppText kind="tag">{label}</AppText>
          <Sentence parts={parts} />
        </Column>
      ))}
      {mayManage && missing && (
        <ActionButton
          look="outline"
          label={t(`sheet.add.${missing}`)}
          onPress={() => router.push(links.food(pet.id, { kind: missing }))}
        />
      )}
    </Panel>
  );
}

function Sentence({ parts }: Pick<DayInWords['remarks'][number], 'parts'>) {
  return (
    <AppText>
      {parts.map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <AppText key={index} kind="rowTitle">
            {part.amount}
          </AppText>
        ),
      )}
    </AppText>
  );
}

function Bowl({ foods, meal }: Pick<DayInWords, 'foods'> & { meal: number }) {
  const { t } = useTranslation();
  const lines = foods.flatMap(({ food, servings }) => {
    const serving = servings[meal];
    if (!serving) return [];
    const parts = [{ amount: serving.whole }, ` ${joined(food.name, serving.about)}`];
    return <Sentence key={food.id} parts={parts} />;
  });
  return lines.length > 0 ? lines : <AppText>{t('sheet.nothing')}</AppText>;
}
