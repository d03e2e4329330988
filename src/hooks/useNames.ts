// What to call whoever logged something.
import { useTranslation } from 'react-i18next';
import { useLedger } from './useClient';

export function useNames() {
  const { t } = useTranslation();
  const [ownId, members] = useLedger(
    ({ user, household }) => [user.id, household.members] as const,
  );
  return (userId: string | null) => {
    if (userId === ownId) return t('household.you');
    const member = members.find((candidate) => candidate.userId === userId);
    return member ? (member.displayName ?? t('household.unnamed')) : t('household.formerMember');
  };
}
