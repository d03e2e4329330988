// Logs helpings straight from Today, with Undo.
import type { Helping } from '@core/feeding/guide';
import type { FeedDetails } from '@core/model/entry';
import { toRemove, toSave } from '@core/rules/entries';
import { showToast } from '@/components/ui/Toast';
import { useSubmit } from './useSubmit';
import { useClient } from './useClient';

export function useFeeding() {
  const client = useClient();
  const submit = useSubmit();

  function entriesFor(
    helpings: Helping[],
    mealNumber: number | null = null,
    at = client.now(),
  ): FeedDetails[] {
    return helpings.map(({ food, portion, kcal }) => ({
      id: client.newId(),
      petId: food.petId,
      kind: food.kind === 'main' ? 'meal' : food.kind,
      foodId: food.id,
      foodName: food.name,
      portion,
      kcal,
      uneatenKcal: 0,
      at,
      mealNumber,
      note: null,
    }));
  }

  async function log(entries: FeedDetails[], message: string) {
    const undo = () => submit(...entries.map(toRemove));
    if (await submit(...entries.map(toSave))) showToast(message, undo);
  }

  return { entriesFor, log };
}
