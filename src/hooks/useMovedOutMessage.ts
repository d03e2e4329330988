// Tells a member who has left or been removed why the pets are gone, and takes them home.
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { goToTab, links } from '@/links';
import { useIsOwner } from './useClient';

export function useMovedOutMessage() {
  const { t } = useTranslation();
  // A member becomes an owner in one way only: by being given an empty household.
  const isOwner = useIsOwner();
  const wasOwner = useRef(isOwner);
  useEffect(() => {
    if (isOwner && !wasOwner.current) {
      showToast(t('household.movedOut'));
      goToTab(links.pets);
    }
    wasOwner.current = isOwner;
  }, [isOwner, t]);
}
