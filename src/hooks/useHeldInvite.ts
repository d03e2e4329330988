// The code of an invite link opened while signed out. It is kept on disk, because the sign-in
// mail's link opens a new tab or starts the app afresh.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { inviteCode } from '@core/api/invites';
import { links } from '@/links';

const useStored = create(
  persist<{ code: string | null }>(() => ({ code: null }), {
    name: 'tuckwell/invite',
    version: 1,
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // Where nothing can be stored, the code is still held for as long as the app is open.
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
    })),
  }),
);

export const useHeldInvite = () => useStored(({ code }) => inviteCode.safeParse(code).data);

/** While signed out: keeps the code if the address is an invite link. */
export function useHoldInviteLink() {
  const isInviteLink = usePathname() === links.join();
  const { code } = useGlobalSearchParams<{ code?: string }>();
  useEffect(() => {
    if (isInviteLink && code) useStored.setState({ code });
  }, [isInviteLink, code]);
}

/** Once signed in: goes on to where the link was leading. */
export function useResumeInvite() {
  const code = useHeldInvite();
  useEffect(() => {
    if (!code) return;
    useStored.setState({ code: null });
    router.push(links.join(code));
  }, [code]);
}
