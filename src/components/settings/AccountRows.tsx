// Signing out, and deleting the account.
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useIsOwner, useLedger } from '@/hooks/useClient';
import { useSignOut } from '@/hooks/useSignOut';
import { confirm } from '../ui/Confirm';
import { ListRow, RowGroup } from '../ui/Rows';

function useWhatDeletingErases() {
  const { t } = useTranslation();
  const pets = useLedger(({ files }) => Object.values(files).map(({ pet }) => pet.name));
  const others = useLedger(({ household }) => household.members.length - 1);
  const sentences = useIsOwner()
    ? [
        t('settings.erases.owner'),
        pets.length > 0 && t('settings.erases.pets', { names: pets.join(', ') }),
        others > 0 && t('settings.erases.others', { count: others }),
      ]
    : [t('settings.erases.member')];
  return [...sentences, t('settings.erases.final')].filter(Boolean).join(' ');
}

export function AccountRows() {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const email = useLedger(({ user }) => user.email);
  const signOut = useSignOut();
  const erases = useWhatDeletingErases();

  async function deleteAccount() {
    const question = {
      title: t('settings.deleteTitle'),
      body: erases,
      action: t('settings.delete'),
    };
    if (await confirm({ ...question, isDestructive: true }))
      await attempt(() => client.deleteAccount());
  }

  return (
    <RowGroup>
      <ListRow
        icon="signOut"
        title={t('settings.signOut')}
        detail={email}
        trailing={null}
        onPress={signOut}
      />
      <ListRow
        icon="remove"
        tone="alert"
        title={t('settings.delete')}
        trailing={null}
        onPress={deleteAccount}
      />
    </RowGroup>
  );
}
