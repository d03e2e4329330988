// Asks before typed text is lost to a back button or swipe.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/Confirm';

/** Returns a way to leave with no question, for once the form is saved. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ go: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && !exit, ({ data }) => {
    void confirm({
      title: t('common.leaveTitle'),
      body: t('common.leaveBody'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      isDestructive: true,
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });
  // After the render that lifts the guard.
  useEffect(() => exit?.go(), [exit]);

  return (go: () => void) => setExit((first) => first ?? { go });
}
