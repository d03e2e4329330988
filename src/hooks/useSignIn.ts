// The steps of signing in, with any failure kept on the screen.
import { useState } from 'react';
import { Platform } from 'react-native';
import type { Proof } from '@core/api/auth';
import { deviceTimeZone, locale } from '@/services/locale';
import * as describe from '@/text/describe';
import { useAttempt } from './useAttempt';
import { useClient } from './useClient';

export function useSignIn() {
  const client = useClient();
  const [failure, setFailure] = useState<string | null>(null);
  const [attempt, isBusy] = useAttempt((error) => setFailure(describe.failure(error)));
  const run = (step: () => Promise<unknown>) => {
    setFailure(null);
    return attempt(step);
  };
  return {
    isBusy,
    failure,
    sendMail: (email: string) =>
      run(() => client.requestSignInMail({ email, opens: Platform.OS === 'web' ? 'web' : 'app' })),
    signIn: (proof: Proof) =>
      run(() => client.signIn({ proof, timeZone: deviceTimeZone(), units: locale.weightUnit })),
  };
}
