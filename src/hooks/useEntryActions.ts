// Opening and deleting an entry, for whoever may.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@core/model/entry';
import { entryRef } from '@core/rules/entries';
import { showToast } from '@/components/ui/Toast';
import { links } from '@/links';
import { useSubmit } from './useAttempt';
import { useClient } from './useClient';

export function useEntryActions() {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();

  async function remove(entry: Entry) {
    const isRemoved = await submit({ type: 'remove', ref: entryRef(entry) });
    const { userId, editedAt, ...details } = entry;
    // A delete is final, so Undo logs the same thing anew.
    const undo = () => submit({ type: 'saveEntry', entry: { ...details, id: client.newId() } });
    if (isRemoved) showToast(t('log.deleted'), undo);
    return isRemoved;
  }

  const edit = ({ petId, id }: Entry) => router.push(links.log({ petId, entryId: id }));

  return { edit, remove };
}
