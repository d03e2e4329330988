// Opening and deleting an entry, for whoever may.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@core/model/entry';
import { entryRef } from '@core/rules/entries';
import { confirm } from '@/components/ui/Confirm';
import { showToast } from '@/components/ui/Toast';
import { links } from '@/links';
import { useSubmit } from './useAttempt';
import { useClient, useLedger } from './useClient';
import { useNames } from './useNames';

export function useEntryActions() {
  const { t } = useTranslation();
  const client = useClient();
  const submit = useSubmit();
  const [ownId, nameOf] = [useLedger(({ user }) => user.id), useNames()];

  async function remove(entry: Entry) {
    // A delete is final, so Undo logs the same thing anew, which one can do only in one's own name.
    const isOwn = entry.userId === ownId;
    const undo = () => submit({ type: 'saveEntry', entry: { ...entry, id: client.newId() } });
    const question = {
      title: t('log.deleteTitle'),
      body: t('log.deleteBody', { who: nameOf(entry.userId) }),
      action: t('common.delete'),
      isDestructive: true,
    };
    if (!isOwn && !(await confirm(question))) return false;
    const isRemoved = await submit({ type: 'remove', ref: entryRef(entry) });
    if (isRemoved) showToast(t('log.deleted'), isOwn ? undo : undefined);
    return isRemoved;
  }

  const edit = ({ petId, id }: Entry) => router.push(links.log({ petId, entryId: id }));

  return { edit, remove };
}
