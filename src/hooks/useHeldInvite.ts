// The code of an invite link opened while signed out. It is kept on disk, because the sign-in
// mail's link opens a new tab or starts the app afresh.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { inviteCode } from '@core/api/invites';

const useStored = create(
  persist<{ code: string | null }>(() => ({ code: null }), {
    name: 'tuckwell/invite',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const useHeldInvite = () => useStored(({ code }) => inviteCode.safeParse(code).data);

export function holdInvite(code: string | null) {
  useStored.setState({ code });
}
