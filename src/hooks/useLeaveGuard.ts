// Asks before what was entered is lost to a back button, a swipe or a reload.
import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { confirm } from '@/components/ui/Confirm';
import { guardBrowserExits } from '@/services/browserExits';
import { t } from '@/text/i18n';

const mayLeave = () =>
  confirm({
    title: t('common.leaveTitle'),
    body: t('common.leaveBody'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
    isDestructive: true,
  });

/** Returns a way to leave with no question, for once the form is saved. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  const isGuarded = hasUnsavedChanges && !exit;
  const leave = (go: () => void) => setExit((first) => first ?? { go });

  usePreventRemove(isGuarded, ({ data }) => {
    void mayLeave().then((agreed) => agreed && leave(() => navigation.dispatch(data.action)));
  });
  useFocusEffect(
    useCallback(() => (isGuarded ? guardBrowserExits(mayLeave) : undefined), [isGuarded]),
  );
  // After the render that lifts the guard.
  useEffect(() => exit?.go(), [exit]);

  return leave;
}
