// Opening and deleting an entry, for whoever may.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@core/model/entry';
import { toRemove, toRestore } from '@core/rules/entries';
import { confirm } from '@/components/ui/Confirm';
import { showToast } from '@/components/ui/Toast';
import { links } from '@/links';
import { useSubmit } from './useSubmit';
import { useClient, useOwnId } from './useClient';
import { useNames } from './useNames';

export function useEntryActions() {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();
  const [ownId, nameOf] = [useOwnId(), useNames()];

  /** Entries that one person logged. */
  async function remove(entry: Entry, ...others: Entry[]) {
    const entries = [entry, ...others];
    // Undo logs the same thing anew, which one can do only in one's own name.
    const isOwn = entry.userId === ownId;
    const undo = () => submit(...entries.map((one) => toRestore(one, client.newId())));
    const question = {
      title: t('log.deleteTitle'),
      body: t('log.deleteBody', { who: nameOf(entry.userId) }),
      action: t('common.delete'),
      isDestructive: true,
    };
    if (!isOwn && !(await confirm(question))) return false;
    const isRemoved = await submit(...entries.map(toRemove));
    if (isRemoved) showToast(t('log.deleted'), isOwn ? undo : undefined);
    return isRemoved;
  }

  const edit = ({ petId, id }: Entry) => router.push(links.log({ petId, entryId: id }));

  return { edit, remove };
}
